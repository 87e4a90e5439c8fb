import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '../../../core/schemas/fields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { Action } from '../../hooks/useAction';
import { useMembers } from '../../hooks/useMembers';
import { useMembership } from '../../hooks/useSession';
import { formatName, formatNames } from '../../utils/formatNames';

interface GuestOfferProps {
  searchText: string;
  stepUserIds: string[];
  invitation: Action<string>;
}

/** Lets an admin invite the searched address as a guest, and tells anyone else which admins to ask. */
export function GuestOffer({ searchText, stepUserIds, invitation }: GuestOfferProps) {
  const { t } = useTranslation();
  const isAdmin = useMembership().role === 'admin';
  const { data: members } = useMembers();
  const email = emailSchema.safeParse(searchText).data;

  // An earlier failure, and its Retry, were about another address.
  const clearError = useEffectEvent(invitation.reset);
  useEffect(() => clearError(), [email]);

  if (!members) return null;
  const member = members.find((candidate) => candidate.email === email);
  if (member) {
    const name = formatName(t, member);
    return (
      stepUserIds.includes(member.userId) && (
        <Hint text={t('guests.picker.alreadyInStep', { name })} />
      )
    );
  }
  if (!isAdmin) {
    const admins = members.filter(({ role, status }) => role === 'admin' && status === 'active');
    const names = formatNames(
      t,
      admins.map(({ fullName }) => fullName),
    );
    return <Hint text={t('guests.picker.memberHint', { names })} />;
  }
  if (!email) return <Hint text={t('guests.picker.adminHint')} />;
  return (
    <>
      <Button
        label={t('guests.picker.add')}
        icon="person-add-outline"
        needsConnection
        isBusy={invitation.isBusy}
        onPress={() => invitation.run(email)}
      />
      <Hint text={t('guests.picker.addHint', { email })} />
    </>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <AppText variant="small" isSecondary>
      {text}
    </AppText>
  );
}
