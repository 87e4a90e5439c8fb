import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyCard } from './KeyCard';
import { RevokeKeySheet } from './RevokeKeySheet';
import type { SigningKey } from '../../../core/schemas/signature';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useSigningKeys } from '../../hooks/signing/useSigningKeys';

/** Active keys first, then the newest first. */
function compareKeys(first: SigningKey, second: SigningKey): number {
  const revokedOrder = Number(first.revokedAt !== null) - Number(second.revokedAt !== null);
  return revokedOrder || second.createdAt - first.createdAt;
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const { registeredKeys, storedPublicKey } = useSigningKeys();
  const [keyToRevoke, setKeyToRevoke] = useState<SigningKey | null>(null);
  const keys = registeredKeys.data && [...registeredKeys.data].sort(compareKeys);
  const introduction = (
    <Callout icon="shield-checkmark-outline" message={t('signing.devices.introduction')} />
  );

  return (
    <Screen title={t('signing.devices.title')} isScrollable={false}>
      <PagedList
        source={{ ...registeredKeys, data: keys }}
        header={keys?.length ? introduction : undefined}
        empty={
          <EmptyState
            icon="key-outline"
            title={t('signing.devices.emptyTitle')}
            message={t('signing.devices.emptyMessage')}
          />
        }
        renderItem={(signingKey) => (
          <KeyCard
            signingKey={signingKey}
            isThisDevice={signingKey.publicKey === storedPublicKey.data}
            onRevoke={() => setKeyToRevoke(signingKey)}
          />
        )}
      />
      {keyToRevoke && (
        <RevokeKeySheet
          signingKey={keyToRevoke}
          isThisDevice={keyToRevoke.publicKey === storedPublicKey.data}
          onClose={() => setKeyToRevoke(null)}
        />
      )}
    </Screen>
  );
}
