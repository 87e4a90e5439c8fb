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
  /** Stands beside `title`, and says what a press leads to. */
  actionLabel?: string;
  icon: IconName;
  /** Present if a press shows the whole text. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** A note above the page. It shows two lines of `text`, and a press leads to the rest. */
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
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.note, { backgroundColor: fill }]}
    >
      <View style={styles.text}>
        {title !== undefined && (
          <View style={styles.heading}>
            <AppText variant="label" color={color} style={styles.text}>
              {title}
            </AppText>
            {actionLabel !== undefined && (
              <AppText variant="label" color={color} style={styles.action}>
                {actionLabel}
              </AppText>
            )}
          </View>
        )}
        <AppText
          variant={title === undefined ? 'small' : 'caption'}
          color={color}
          numberOfLines={isExpanded ? undefined : 2}
        >
          {text}
        </AppText>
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
  heading: { flexDirection: 'row', gap: SPACE.sm },
  action: { textDecorationLine: 'underline' },
});
