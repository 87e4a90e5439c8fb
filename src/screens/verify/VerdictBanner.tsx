import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  countInvalidSignatures,
  hasFileChanged,
  type RoundReport,
} from '../../../core/signing/roundReport';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Appearance } from '../../constants/documentAppearance';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { VerificationReport } from '../../services/verificationService';

const VERDICT_APPEARANCE = {
  valid: { tone: 'success', icon: 'shield-checkmark' },
  partlySigned: { tone: 'info', icon: 'shield-half' },
  unsigned: { tone: 'primary', icon: 'shield-outline' },
  earlierRoundInvalid: { tone: 'warning', icon: 'warning' },
  invalid: { tone: 'danger', icon: 'warning' },
} satisfies Record<string, Appearance>;

function hasRoundFailed(round: RoundReport): boolean {
  return hasFileChanged(round) || countInvalidSignatures(round) > 0;
}

function getVerdict({ currentRound, earlierRounds, history }: VerificationReport) {
  if (hasRoundFailed(currentRound) || history?.verdict.isIntact === false) return 'invalid';
  if (earlierRounds.some(hasRoundFailed)) return 'earlierRoundInvalid';
  if (currentRound.verdicts.length === 0) return 'unsigned';
  return currentRound.unsignedSigners.length > 0 ? 'partlySigned' : 'valid';
}

/** The answer in one line. */
export function VerdictBanner({ report }: { report: VerificationReport }) {
  const { t } = useTranslation();
  const { formatZonedDateTime } = useFormat();
  const styles = useStyles();
  const { currentRound, earlierRounds, history, checkedAt } = report;
  const verdict = getVerdict(report);
  const { tone, icon } = VERDICT_APPEARANCE[verdict];
  const { text: color, fill } = useTheme().tones[tone];

  const invalidCount = countInvalidSignatures(currentRound);
  const problems = [
    hasFileChanged(currentRound) && t('verify.problems.file'),
    invalidCount > 0 && t('verify.problems.signatures', { count: invalidCount }),
    history?.verdict.isIntact === false &&
      t('verify.problems.history', { sequence: history.verdict.sequence }),
    ...earlierRounds.filter(hasRoundFailed).map((round) =>
      t(`verify.problems.${hasFileChanged(round) ? 'earlierFile' : 'earlierSignature'}`, {
        round: round.round,
      }),
    ),
    verdict === 'earlierRoundInvalid' && t('verify.currentRoundUnaffected'),
  ].filter(Boolean);
  const title = t(`verify.verdict.${verdict}`);
  useAnnouncement(title);

  return (
    <View role="status" style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.emblem}>
        <Icon name={icon} size={32} color={color} />
      </View>
      <AppText role="heading" variant="title" color={color} style={styles.centered}>
        {title}
      </AppText>
      <AppText variant="small" color={color} style={styles.centered}>
        {problems.length > 0
          ? problems.join(' ')
          : t(history ? 'verify.unchanged' : 'guests.fileUnchanged')}
      </AppText>
      <AppText variant="caption" color={color} style={styles.centered}>
        {t('verify.checkedAt', { time: formatZonedDateTime(checkedAt) })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: { gap: SPACE.sm, padding: SPACE.gutter, borderRadius: RADIUS.lg },
  emblem: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  centered: { textAlign: 'center' },
}));
