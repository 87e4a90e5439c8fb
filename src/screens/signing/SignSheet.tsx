import { useTranslation } from 'react-i18next';

import { ConsentNotice } from './ConsentNotice';
import { ReauthenticationStep } from './ReauthenticationStep';
import { SigningSubject } from './SigningSubject';
import { UnlockFields } from './UnlockFields';
import type { DocumentState } from '../../../core/schemas/document';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useDocumentSigning } from '../../hooks/signing/useDocumentSigning';
import { useSession } from '../../hooks/useSession';
import type { CheckedFile } from '../../services/fileService';

interface SignSheetProps {
  state: DocumentState;
  file: CheckedFile;
  onSigned: () => void;
  onClose: () => void;
}

export function SignSheet({ state: currentState, file, onSigned, onClose }: SignSheetProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { state, fileHash, flow } = useDocumentSigning(currentState, file, onSigned);
  const title = t('signing.sheet.title');

  if (flow.needsReauthentication) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ReauthenticationStep onConfirmed={flow.submit} />
      </Sheet>
    );
  }

  // Closing does not cancel a request in flight, and would hide its outcome.
  function closeUnlessBusy(): void {
    if (!flow.isBusy) onClose();
  }

  const footer = (
    <>
      <ActionError action={{ error: fileHash.error ?? flow.error, retry: flow.submit }} />
      <ConsentNotice flow={flow} />
      <Button
        label={t('signing.sheet.confirm')}
        icon="finger-print"
        needsConnection
        disabled={!fileHash.isSuccess || flow.deviceKey.isLoading}
        isBusy={flow.isBusy}
        onPress={flow.submit}
      />
    </>
  );

  return (
    <Sheet title={title} onClose={closeUnlessBusy} footer={footer}>
      <SigningSubject state={state} isHashConfirmed={fileHash.isSuccess} />
      <AppText variant="small" isSecondary>
        {t('signing.sheet.meaning', { name: user.fullName })}
      </AppText>
      {!fileHash.isError && <UnlockFields flow={flow} />}
    </Sheet>
  );
}
