import { useTranslation } from 'react-i18next';

import { ConsentNotice } from './ConsentNotice';
import { ReauthenticationStep } from './ReauthenticationStep';
import { SigningSubject } from './SigningSubject';
import { UnlockFields } from './UnlockFields';
import { isAllowed } from '../../../core/engine/permissions';
import { hasErrorCode, isTransientError } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Sheet } from '../../components/Sheet';
import { useDocumentSigning } from '../../hooks/signing/useDocumentSigning';
import { useSession } from '../../hooks/useSession';
import type { CheckedFile } from '../../services/fileService';
import { describeEndedTurn } from '../document/actions/describeEndedTurn';
import { FileChangedBanner } from '../document/status/FileChangedBanner';
import { SignaturePreview } from '../marks/SignaturePreview';

interface SignSheetProps {
  /** The state and the file that were on screen when the sheet opened. These are what is signed. */
  state: DocumentState;
  file: CheckedFile;
  currentState: DocumentState;
  onSigned: () => void;
  onClose: () => void;
}

export function SignSheet({ state, file, currentState, onSigned, onClose }: SignSheetProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { flow, fileCheck } = useDocumentSigning(state, file, onSigned);
  const title = t('signing.sheet.title');
  const endedTurn = describeEndedTurn(t, currentState, {
    userId: user.id,
    round: state.round,
    role: 'signer',
  });
  const isBlocked =
    endedTurn !== null ||
    fileCheck.hasMismatch ||
    hasErrorCode(flow.error, 'file_changed') ||
    !isAllowed(currentState, user.id, 'sign');
  // The listener can report this sheet's own signature before its reply arrives, or after that was lost.
  const isOutcomeUnknown = flow.isBusy || isTransientError(flow.error);

  if (isBlocked && !isOutcomeUnknown) {
    return (
      <Sheet
        title={title}
        scrollKey="blocked"
        footer={<Button label={t('signing.sheet.backToDocument')} onPress={onClose} />}
        onClose={onClose}
      >
        {endedTurn ? (
          <Callout tone="warning" {...endedTurn} />
        ) : (
          <FileChangedBanner state={currentState} />
        )}
        <SigningSubject state={state} isHashConfirmed={false} />
      </Sheet>
    );
  }

  if (flow.needsReauthentication) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ReauthenticationStep onConfirmed={flow.submit} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <ActionError action={{ error: fileCheck.error ?? flow.error, retry: flow.submit }} />
      <ConsentNotice flow={flow} />
      <Button
        label={t('signing.sheet.confirm')}
        icon="finger-print"
        needsConnection
        disabled={!fileCheck.isDeviceCopyIntact || flow.deviceKey.isLoading}
        isBusy={flow.isBusy}
        onPress={flow.submit}
      />
    </>
  );

  return (
    <Sheet title={title} action={flow} footer={footer} onClose={onClose}>
      <SigningSubject
        state={state}
        isHashConfirmed={fileCheck.isDeviceCopyIntact && fileCheck.isStoredCopyIntact}
      />
      <SignaturePreview state={state} file={file} />
      <AppText variant="small" isSecondary>
        {t('signing.sheet.meaning', { name: user.fullName })}
      </AppText>
      <UnlockFields flow={flow} />
    </Sheet>
  );
}
