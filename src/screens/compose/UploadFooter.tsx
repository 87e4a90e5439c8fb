import { UploadStatus } from './UploadStatus';
import { FooterButton } from '../../components/FooterButton';
import type { Action } from '../../hooks/useAction';

/** The button that submits a form with a file, below the upload's progress or failure. */
export function UploadFooter({ label, action }: { label: string; action: Action }) {
  return (
    <>
      <UploadStatus action={action} />
      <FooterButton label={label} needsConnection isBusy={action.isBusy} onPress={action.run} />
    </>
  );
}
