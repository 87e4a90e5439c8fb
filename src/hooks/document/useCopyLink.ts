import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { getDocumentLink } from '../../../core/links';
import { getBackend } from '../../services/backend';
import { showToast } from '../../stores/toastStore';
import { useAction } from '../useAction';
import { useErrorToast } from '../useErrorMessage';

export function useCopyLink(documentId: string) {
  const { t } = useTranslation();
  const link = getDocumentLink(getBackend().settings.appUrl, documentId);
  const { run: copyLink } = useAction(() => setStringAsync(link), {
    needsConnection: false,
    onSuccess: (isCopied) =>
      showToast(t(isCopied ? 'document.share.linkCopied' : 'document.share.copyFailed')),
    onError: useErrorToast(),
  });
  return { link, copyLink };
}
