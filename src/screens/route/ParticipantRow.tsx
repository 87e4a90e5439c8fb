import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ParticipantPickerSheet } from './ParticipantPickerSheet';
import { ParticipantSheet } from './ParticipantSheet';
import { setPlacement } from '../../../core/engine/placements';
import {
  moveItem,
  type PlanParticipant,
  removeItem,
  replaceItem,
} from '../../../core/engine/planEditing';
import { getUniqueUserIds } from '../../../core/engine/selectors';
import type { Membership } from '../../../core/schemas/workspace';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { MembersById } from '../../hooks/route/useMembersById';
import { useIsOffline } from '../../stores/networkStore';
import { formatName } from '../../utils/formatNames';

interface ParticipantRowProps {
  participant: PlanParticipant;
  /** Everyone in the step, `participant` included. */
  participants: PlanParticipant[];
  members: MembersById;
  onChange: (participants: PlanParticipant[]) => void;
}

/** The position, or the e-mail address where another member has the same name. */
function describeMember(member: Membership, members: MembersById): string | null {
  const hasNamesake = [...members.values()].some(
    ({ userId, fullName }) => fullName === member.fullName && userId !== member.userId,
  );
  return hasNamesake ? member.email : member.position;
}

/** A participant of a step. A tap opens the sheet that changes, replaces or removes them. */
export function ParticipantRow({
  participant,
  participants,
  members,
  onChange,
}: ParticipantRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [sheet, setSheet] = useState<'options' | 'replacement' | null>(null);
  const index = participants.indexOf(participant);
  const member = members.get(participant.userId);
  const name = member ? formatName(t, member) : t('route.formerMember');
  const details = [t(`common.role.${participant.role}`), member && describeMember(member, members)];
  const closeSheet = () => setSheet(null);

  function applyChange(nextParticipants: PlanParticipant[]): void {
    closeSheet();
    onChange(nextParticipants);
  }

  function updateParticipant(changes: Partial<PlanParticipant>): void {
    const changed = setPlacement({ ...participant, ...changes }, participant.placement);
    applyChange(replaceItem(participants, index, changed));
  }

  const openOptions = () => setSheet('options');
  const optionsButton = (
    <IconButton icon="ellipsis-horizontal" label={name} needsConnection onPress={openOptions} />
  );
  // A disabled row is dimmed as a whole, and the name must stay readable offline.
  const controlProps = isOffline
    ? { trailing: optionsButton }
    : { trailing: <Icon name="ellipsis-horizontal" />, onPress: openOptions };

  return (
    <>
      <ListRow
        {...controlProps}
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={
          member ? (
            <Avatar name={member.fullName} />
          ) : (
            <IconTile icon="person-remove-outline" tone="danger" />
          )
        }
      />
      {sheet === 'options' && (
        <ParticipantSheet
          name={name}
          role={participant.role}
          isGuest={member?.isGuest === true}
          index={index}
          participantCount={participants.length}
          onRoleChange={(role) => updateParticipant({ role })}
          onMove={(targetIndex) => applyChange(moveItem(participants, index, targetIndex))}
          onReplace={() => setSheet('replacement')}
          onRemove={() => applyChange(removeItem(participants, index))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'replacement' && (
        <ParticipantPickerSheet
          role={participant.role}
          title={t('route.participant.replace')}
          description={t('route.participant.replaceHint', { name })}
          excludedUserIds={getUniqueUserIds(participants)}
          onPick={({ userId }) => updateParticipant({ userId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
