import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { REGISTER_MIME_TYPE } from '../../../core/contracts/search';
import { toSafeFileName } from '../../../core/fileNames';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { callServer } from '../../services/callService';
import { getServerTime } from '../../services/serverClock';
import { formatIsoDate } from '../../utils/isoDate';
import { type Action, useAction } from '../useAction';
import { useSaveDownload } from '../useSaveDownload';
import { useMembership } from '../useSession';

/** Saves every match of the criteria, not only the loaded pages, as an .xlsx file. */
export function useRegisterExport(): Action<SearchCriteria> {
  const { t } = useTranslation();
  const { workspaceName } = useMembership();
  const saveDownload = useSaveDownload();
  return useAction(async (criteria: SearchCriteria, transfer) => {
    const { timeZone } = getCalendars()[0];
    const { url } = await callServer('getRegisterUrl', { ...criteria, timeZone });
    const name = t('search.register.fileName', {
      workspaceName,
      date: formatIsoDate(getServerTime()),
    });
    const file = { name: toSafeFileName(name, 'xlsx'), mimeType: REGISTER_MIME_TYPE };
    await saveDownload(url, file, transfer);
  });
}
