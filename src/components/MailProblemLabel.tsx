import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import type { Membership } from '../../core/schemas/workspace';
import { useTheme } from '../hooks/useTheme';

/** Says why the latest mail to `member` did not go out, if it did not. */
export function MailProblemLabel({ member: { mailProblem } }: { member: Membership }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  if (!mailProblem) return null;
  return (
    <AppText variant="badge" color={tones[mailProblem === 'refused' ? 'danger' : 'warning'].text}>
      {t(`workspaces.members.mailProblem.${mailProblem}`)}
    </AppText>
  );
}
