import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { LAYOUT, RADIUS, SPACE, type Tone } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

interface StatusNoteProps {
  tone: Tone;
  title?: string;
  text: string;
  /** Says what a press leads to. */
  actionLabel?: string;
  icon: IconName;
  /** Present if a press shows the whole text. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** A note above the page. It takes two lines however long `text` is, and a press leads to the rest. */
export function StatusNote({
  tone,
  title,
  text,
  actionLabel,
  icon,
  isExpanded,
  onPress,
}: StatusNoteProps) {
  const { text: color, fill } = useTheme().tones[tone];
  const textLineCount = title === undefined ? 2 : 1;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.note, { backgroundColor: fill }]}
    >
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <View style={styles.line}>
          <AppText
            variant="small"
            color={color}
            numberOfLines={isExpanded ? undefined : textLineCount}
            style={styles.text}
          >
            {text}
          </AppText>
          {actionLabel !== undefined && (
            <AppText variant="label" color={color} style={styles.action}>
              {actionLabel}
            </AppText>
          )}
        </View>
      </View>
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1 },
  line: { flexDirection: 'row', gap: SPACE.sm },
  action: { textDecorationLine: 'underline' },
});
