import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FileMatch } from '../../../core/contracts/exports';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Appearance } from '../../constants/documentAppearance';
import { RADIUS, SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';

type Verdict =
  FileMatch['verdict'] | 'unknown' | 'unknown_copy' | 'invalid_copy' | 'zip' | 'not_pdf';

const VERDICT_APPEARANCE: Record<Verdict, Appearance> = {
  signed: { tone: 'success', icon: 'shield-checkmark' },
  in_progress: { tone: 'info', icon: 'time' },
  interrupted: { tone: 'warning', icon: 'hand-left' },
  earlier_round: { tone: 'warning', icon: 'albums' },
  invalid: { tone: 'danger', icon: 'alert-circle' },
  unknown: { tone: 'warning', icon: 'help-circle' },
  unknown_copy: { tone: 'danger', icon: 'close-circle' },
  invalid_copy: { tone: 'danger', icon: 'alert-circle' },
  zip: { tone: 'warning', icon: 'archive' },
  not_pdf: { tone: 'warning', icon: 'document' },
};

export function MatchVerdict({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const { tone, icon } = VERDICT_APPEARANCE[verdict];
  const { text, fill } = useTheme().tones[tone];
  const title = t(`exporting.check.verdicts.${verdict}.title`);
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: fill }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={26} color={text} />
        <AppText role="heading" variant="section" color={text}>
          {title}
        </AppText>
      </View>
      <AppText variant="small" color={text}>
        {t(`exporting.check.verdicts.${verdict}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
