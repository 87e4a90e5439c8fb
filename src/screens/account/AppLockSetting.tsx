import { useTranslation } from 'react-i18next';

import { ActionError } from '../../components/ActionError';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { DeviceError } from '../../device/DeviceError';
import type { ScreenLock } from '../../device/screenLock';
import { useAction } from '../../hooks/useAction';
import { usePreferencesStore } from '../../stores/preferencesStore';

/** Only the phone's owner can turn the app lock on or off. */
export function AppLockSetting({ screenLock }: { screenLock: ScreenLock }) {
  const { t } = useTranslation();
  const isEnabled = usePreferencesStore((store) => store.isAppLockEnabled);

  async function changeSetting(isAppLockEnabled: boolean): Promise<void> {
    const hasScreenLock = await screenLock.isConfigured();
    if (isAppLockEnabled && !hasScreenLock) throw new DeviceError('phone.lock.screenLockMissing');
    if (hasScreenLock && !(await screenLock.authenticateOwner(t('phone.lock.settingPrompt'))))
      return;
    usePreferencesStore.setState({ isAppLockEnabled });
  }

  const change = useAction(changeSetting, { needsConnection: false });
  return (
    <>
      <Card isList>
        <SwitchRow
          icon="finger-print"
          title={t('phone.lock.setting')}
          subtitle={t('phone.lock.settingHint')}
          value={isEnabled}
          onChange={change.run}
        />
      </Card>
      <ActionError action={change} />
    </>
  );
}
