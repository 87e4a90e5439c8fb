import { useTranslation } from 'react-i18next';

import { getReaderIds, includeDelegators, listParticipants } from '../../../core/engine/selectors';
import { canRemoveShare } from '../../../core/engine/sharing';
import type { DocumentState } from '../../../core/schemas/document';
import type { Person } from '../../../core/schemas/user';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { useCall } from '../../hooks/useCall';
import { useErrorToast } from '../../hooks/useErrorMessage';
import { useMembers } from '../../hooks/useMembers';
import { useMemberScope } from '../../hooks/useSession';
import { formatName } from '../../utils/formatNames';

/** Everyone who may open the document, once each: shared observers first, since only they can be removed. */
export function ReaderList({ state }: { state: DocumentState }) {
  const members = useMembers();
  const people = [...state.shares, state.initiator, ...includeDelegators(listParticipants(state))];
  const peopleById = new Map(people.map((person) => [person.userId, person]));
  // A sent route keeps the people who have left the workspace, but they can no longer open it.
  const readers = [...peopleById.values()].filter(({ userId }) => {
    const member = members.data?.find((candidate) => candidate.userId === userId);
    const admittedIds = member?.isGuest ? state.guestIds : getReaderIds(state);
    return member?.status === 'active' && admittedIds.includes(userId);
  });
  return (
    <Loaded source={members}>
      {() => (
        <Card isList>
          {readers.map((person) => (
            <ReaderRow key={person.userId} state={state} person={person} />
          ))}
        </Card>
      )}
    </Loaded>
  );
}

function ReaderRow({ state, person }: { state: DocumentState; person: Person }) {
  const { t } = useTranslation();
  const { userId: currentUserId } = useMemberScope();
  const unshare = useCall('unshareDocument', { onError: useErrorToast() });
  const { userId, fullName } = person;
  const share = state.shares.find((candidate) => candidate.userId === userId);
  const roles = [
    { ...state.initiator, role: 'initiator' as const },
    ...listParticipants(state).flatMap((turn) =>
      includeDelegators([turn]).map((reader) => ({ ...reader, role: turn.role })),
    ),
    ...state.shares.map((observer) => ({ ...observer, role: 'observer' as const })),
  ]
    .filter((reader) => reader.userId === userId)
    .map(({ role }) => t(`common.role.${role}`));

  return (
    <ListRow
      title={formatName(t, person)}
      subtitle={[...new Set(roles)].join(' · ')}
      leading={<Avatar name={fullName} />}
      trailing={
        share &&
        canRemoveShare(state, currentUserId, share) && (
          <IconButton
            icon="close"
            label={t('document.share.removeObserver', { name: fullName })}
            variant="dangerText"
            needsConnection
            disabled={unshare.isBusy}
            onPress={() => unshare.run({ documentId: state.id, userId })}
          />
        )
      }
    />
  );
}
