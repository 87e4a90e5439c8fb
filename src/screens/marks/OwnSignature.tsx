import { StyleSheet, View } from 'react-native';

import { DrawingImage } from './DrawingImage';
import { getDrawingBounds } from '../../../core/schemas/signatureMark';
import { AppText } from '../../components/AppText';
import { FIXED_COLORS } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';

/** The user's drawing, or else their name, centred in a parent that has the colour of paper. */
export function OwnSignature() {
  const { drawing, fullName } = useSession().user;
  return (
    <View style={styles.signature}>
      {drawing ? (
        <DrawingImage drawing={drawing} bounds={getDrawingBounds(drawing)} />
      ) : (
        <AppText
          variant="badge"
          color={FIXED_COLORS.ink}
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.name}
        >
          {fullName}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  signature: { flex: 1, justifyContent: 'center', margin: 2, overflow: 'hidden' },
  name: { textAlign: 'center', fontStyle: 'italic' },
});
