import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DocumentState, getRoundId } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';

/** Tells a reviewer what was asked in the previous round, and whether the file has changed since. */
export function PreviousRoundNote({
  state,
  onPress,
}: {
  state: DocumentState;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const color = useTheme().tones.primary.text;
  const styles = useStyles();
  const { data: previousRound } = useLiveRecord('rounds', getRoundId(state.id, state.round - 1));
  if (!previousRound) return null;

  const { cause, person, comment } = previousRound.interruption;
  const isSameFile = previousRound.file.sha256 === state.sentFile?.sha256;
  const outcome = t(`document.interruption.${cause}`, { name: person.fullName });
  return (
    <Touchable onPress={onPress} style={styles.note}>
      <View style={styles.text}>
        <AppText variant="label" color={color}>
          {t(isSameFile ? 'document.rounds.withSameFile' : 'document.rounds.withNewFile', {
            round: state.round,
          })}
        </AppText>
        <AppText variant="small" color={color} numberOfLines={2}>
          {comment === null
            ? outcome
            : t('document.rounds.outcomeWithReason', { outcome, comment })}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: tones.primary.fill,
  },
  text: { flex: 1 },
}));
