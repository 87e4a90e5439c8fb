import { AccountLinks } from './AccountLinks';
import { PreferencesSection } from './PreferencesSection';
import { SignOutButton } from './SignOutButton';
import { WorkspaceLinks } from './WorkspaceLinks';
import { Avatar } from '../../components/Avatar';
import { HeroScreen } from '../../components/HeroScreen';
import { TwoColumns } from '../../components/TwoColumns';
import { useSession } from '../../hooks/useSession';
import { InfoLinks } from '../info/InfoLinks';

export function AccountScreen() {
  const { fullName, position, email } = useSession().user;
  return (
    <HeroScreen
      title={fullName}
      subtitle={position ? `${position}\n${email}` : email}
      actions={<Avatar name={fullName} size={60} />}
    >
      <TwoColumns
        first={
          <>
            <AccountLinks />
            <WorkspaceLinks />
          </>
        }
        second={
          <>
            <PreferencesSection />
            <InfoLinks />
            <SignOutButton />
          </>
        }
      />
    </HeroScreen>
  );
}
