import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { movePlacement, scalePlacement } from './placementGeometry';
import type { Placement } from '../../../core/schemas/signatureMark';
import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { SPACE, TYPOGRAPHY } from '../../constants/theme';

/** A fraction of the page. */
const STEP = 0.01;
const SCALE_FACTOR = 1.1;
const ADJUSTMENTS = [
  { name: 'left', icon: 'arrow-back', x: -STEP, y: 0, factor: 1 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -STEP, factor: 1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: STEP, factor: 1 },
  { name: 'right', icon: 'arrow-forward', x: STEP, y: 0, factor: 1 },
  { name: 'smaller', icon: 'contract', x: 0, y: 0, factor: 1 / SCALE_FACTOR },
  { name: 'larger', icon: 'expand', x: 0, y: 0, factor: SCALE_FACTOR },
] as const;

interface PlacementControlsProps {
  name: string;
  /** Undefined while the signer has no box on the page in view. */
  placement: Placement | undefined;
  onChange: (placement: Placement) => void;
}

/** Moves and resizes a box without dragging: by keyboard, with a screen reader, or for fine work. */
export function PlacementControls({ name, placement, onChange }: PlacementControlsProps) {
  const { t } = useTranslation();
  const status = placement
    ? t('marks.placement.position', {
        page: placement.page,
        x: Math.round(100 * placement.x),
        y: Math.round(100 * placement.y),
        width: Math.round(100 * placement.width),
      })
    : t('marks.placement.hint', { name });

  return (
    <View style={styles.controls}>
      <LiveText
        variant={placement ? 'caption' : 'label'}
        isSecondary={placement !== undefined}
        style={styles.status}
      >
        {status}
      </LiveText>
      <View style={styles.buttons}>
        {ADJUSTMENTS.map((adjustment) => (
          <IconButton
            key={adjustment.name}
            icon={adjustment.icon}
            label={t(`marks.placement.adjust.${adjustment.name}`)}
            disabled={!placement}
            isRepeatable
            onPress={() =>
              placement &&
              onChange(scalePlacement(movePlacement(placement, adjustment), adjustment.factor))
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.gutter },
  // One line height for both texts, so that the page does not move when a box appears.
  status: { textAlign: 'center', lineHeight: TYPOGRAPHY.label.lineHeight },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
