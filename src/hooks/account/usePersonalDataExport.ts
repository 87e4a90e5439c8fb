import { PERSONAL_DATA_FILE } from '../../../core/contracts/accounts';
import { callServer } from '../../services/callService';
import { type Action, useAction } from '../useAction';
import { useSaveDownload } from '../useSaveDownload';

export function usePersonalDataExport(): Action {
  const saveDownload = useSaveDownload();
  return useAction(async (_input: void, transfer) => {
    const { url } = await callServer('getPersonalDataUrl', {});
    await saveDownload(url, PERSONAL_DATA_FILE, transfer);
  });
}
