import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockSetting } from './AppLockSetting';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutEverywhereSheet } from './SignOutEverywhereSheet';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';
import { TransferProgress } from '../../components/TransferProgress';
import { usePersonalDataExport } from '../../hooks/account/usePersonalDataExport';
import { useDevice } from '../../hooks/useAppParts';

export function SecurityScreen() {
  const { t } = useTranslation();
  const { screenLock } = useDevice();
  const [openSheet, setOpenSheet] = useState<'signOutEverywhere' | 'deleteAccount' | null>(null);
  const dataExport = usePersonalDataExport();
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('account.security.title')} width="content">
      {screenLock && <AppLockSetting screenLock={screenLock} />}
      <CardRow>
        <InfoCard
          icon="download-outline"
          title={t('account.export.title')}
          text={t('account.export.text')}
        >
          <ActionError action={dataExport} />
          <Button
            label={t('account.export.action')}
            variant="secondary"
            needsConnection
            isBusy={dataExport.isBusy}
            onPress={dataExport.run}
          />
          <TransferProgress label={t('common.downloading')} action={dataExport} />
        </InfoCard>
        <InfoCard
          icon="phone-portrait-outline"
          title={t('account.sessions.title')}
          text={t('account.sessions.text')}
        >
          <Button
            label={t('account.sessions.action')}
            variant="secondary"
            needsConnection
            onPress={() => setOpenSheet('signOutEverywhere')}
          />
        </InfoCard>
        <InfoCard
          icon="trash-outline"
          tone="danger"
          title={t('account.deletion.title')}
          text={t('account.deletion.text')}
        >
          <Button
            label={t('account.deletion.action')}
            variant="danger"
            needsConnection
            onPress={() => setOpenSheet('deleteAccount')}
          />
        </InfoCard>
      </CardRow>
      {openSheet === 'signOutEverywhere' && <SignOutEverywhereSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
