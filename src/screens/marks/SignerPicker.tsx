import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { PillScroller } from '../../components/PillGroup';
import { SPACE } from '../../constants/theme';
import type { NamedSigner } from '../../hooks/marks/usePlacementForm';

interface SignerPickerProps {
  signers: NamedSigner[];
  selectedSigner: NamedSigner;
  /** A column, in place of a row that scrolls. */
  isStacked: boolean;
  onSelect: (signer: NamedSigner) => void;
}

export function SignerPicker({ signers, selectedSigner, isStacked, onSelect }: SignerPickerProps) {
  const { t } = useTranslation();
  const groupProps = { role: 'radiogroup', 'aria-label': t('marks.placement.signers') } as const;
  const pills = signers.map((signer) => {
    const { key, name, placement } = signer;
    return (
      <Pill
        key={key}
        role="radio"
        aria-checked={signer === selectedSigner}
        aria-label={placement && t('marks.placement.placedSigner', { name, page: placement.page })}
        label={name}
        icon={placement ? 'checkmark-circle' : 'ellipse-outline'}
        isSelected={signer === selectedSigner}
        onPress={() => onSelect(signer)}
      />
    );
  });
  return isStacked ? (
    <View {...groupProps} style={styles.column}>
      {pills}
    </View>
  ) : (
    <PillScroller {...groupProps}>{pills}</PillScroller>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
