import { GuestOffer } from './GuestOffer';
import type { RouteRole } from '../../../core/schemas/route';
import type { Membership } from '../../../core/schemas/workspace';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { useGuestInvitation } from '../../hooks/route/useGuestInvitation';

interface ParticipantPickerSheetProps {
  title: string;
  description: string;
  role: RouteRole;
  excludedUserIds: string[];
  onPick: (member: Membership) => void;
  onClose: () => void;
}

/** Lists invited people too, and guests for every role but observer. */
export function ParticipantPickerSheet({ role, ...props }: ParticipantPickerSheetProps) {
  const invitation = useGuestInvitation(props.onPick);
  if (role === 'observer')
    return <MemberPickerSheet {...props} isEligible={({ isGuest }) => !isGuest} />;
  return (
    <MemberPickerSheet
      {...props}
      isEligible={() => true}
      action={invitation}
      renderExtra={(searchText) => (
        <GuestOffer
          searchText={searchText}
          stepUserIds={props.excludedUserIds}
          invitation={invitation}
        />
      )}
    />
  );
}
