import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RADIUS, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const AVATAR_TONES: Tone[] = ['primary', 'info', 'violet', 'success', 'warning'];

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const initials = name
    .split(' ', 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { text, fill } =
    useTheme().tones[AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary'];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <AppText
        variant="strong"
        color={text}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size }}
      >
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
