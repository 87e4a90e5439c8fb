import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from './AppText';
import { BRAND, LOGO } from '../../core/brand';
import { FIXED_COLORS, SPACE } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

export function Wordmark({ isOnDark, isLarge }: { isOnDark?: boolean; isLarge?: boolean }) {
  const { colors } = useTheme();
  const color = isOnDark ? FIXED_COLORS.onDark : colors.primary;
  const size = isLarge ? 52 : 36;
  return (
    <View style={styles.wordmark}>
      <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Path d={LOGO.quillPath} fill={color} />
        <Path
          d={LOGO.strokePath}
          fill="none"
          stroke={FIXED_COLORS.accent}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant={isLarge ? 'display' : 'title'} color={color} allowFontScaling={false}>
        {BRAND.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
