import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { toSafeFileName } from '../../../core/fileNames';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { callServer } from '../../services/callService';
import { getServerTime } from '../../services/serverClock';
import { formatIsoDate } from '../../utils/isoDate';
import { type Action, useAction } from '../useAction';
import { useSaveDownload } from '../useSaveDownload';
import { useMembership } from '../useSession';

/** Saves every match of the criteria, not only the loaded pages, as a CSV file. */
export function useRegisterExport(): Action<SearchCriteria> {
  const { t } = useTranslation();
  const { workspaceName } = useMembership();
  const saveDownload = useSaveDownload();
  return useAction(async (criteria: SearchCriteria, transfer) => {
    const { timeZone } = getCalendars()[0];
    const { url } = await callServer('getRegisterUrl', { ...criteria, timeZone });
    const name = t('search.registerFileName', {
      workspaceName,
      date: formatIsoDate(getServerTime()),
    });
    await saveDownload(url, { name: toSafeFileName(name, 'csv'), mimeType: 'text/csv' }, transfer);
  });
}
