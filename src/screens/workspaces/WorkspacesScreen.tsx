import { useTranslation } from 'react-i18next';

import { WorkspaceChooser } from './WorkspaceChooser';
import { Callout } from '../../components/Callout';
import { HeroScreen } from '../../components/HeroScreen';
import { Screen } from '../../components/Screen';
import { TwoColumns } from '../../components/TwoColumns';
import { useSession } from '../../hooks/useSession';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { AccountLinks } from '../account/AccountLinks';
import { SignOutButton } from '../account/SignOutButton';
import { InfoLinks } from '../info/InfoLinks';

/** A stacked screen inside a workspace. Outside one it is the top screen, and also links to the account's screens. */
export function WorkspacesScreen() {
  const { t } = useTranslation();
  const { user, membership } = useSession();
  const hasSelectedWorkspace = usePreferencesStore((store) => store.workspaceId !== null);

  if (membership) {
    return (
      <Screen title={t('workspaces.title')}>
        <WorkspaceChooser />
      </Screen>
    );
  }
  return (
    <HeroScreen
      title={t('workspaces.title')}
      subtitle={t('account.signedInAs', { email: user.email })}
    >
      {hasSelectedWorkspace && <Callout tone="warning" message={t('workspaces.accessEnded')} />}
      <TwoColumns
        first={<WorkspaceChooser />}
        second={
          <>
            <AccountLinks />
            <InfoLinks />
            <SignOutButton />
          </>
        }
      />
    </HeroScreen>
  );
}
