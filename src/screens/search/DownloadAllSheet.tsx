import { useTranslation } from 'react-i18next';

import { DownloadAllFooter } from './DownloadAllFooter';
import type { SignedCopyList } from '../../../core/contracts/search';
import type { SearchCriteria } from '../../../core/schemas/searchEntry';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { Loaded } from '../../components/Loaded';
import { Sheet } from '../../components/Sheet';
import { useDownloadAll } from '../../hooks/search/useDownloadAll';
import { useDevice } from '../../hooks/useAppParts';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface DownloadAllSheetProps {
  criteria: SearchCriteria;
  onClose: () => void;
}

export function DownloadAllSheet({ criteria, onClose }: DownloadAllSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const download = useDownloadAll(criteria);
  return (
    <Sheet
      title={t('search.downloadAll.title')}
      action={download.action}
      onClose={onClose}
      footer={download.list.data && <DownloadAllFooter download={download} onClose={onClose} />}
    >
      <Loaded source={download.list}>{(list) => <DownloadSummary list={list} />}</Loaded>
      {download.failures.map(({ id, title, error }) => (
        <Callout
          key={id}
          tone="danger"
          icon="alert-circle-outline"
          title={title}
          message={getErrorMessage(error)}
        />
      ))}
    </Sheet>
  );
}

function DownloadSummary({ list }: { list: SignedCopyList }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { documents, unsignedCount, inaccessibleCount } = list;
  const excludedCount = unsignedCount + inaccessibleCount;
  const exclusionReasons = [
    unsignedCount > 0 && t('search.downloadAll.unsigned', { unsignedCount }),
    inaccessibleCount > 0 && t('search.downloadAll.inaccessible', { inaccessibleCount }),
  ];
  return (
    <>
      {documents.length === 0 ? (
        <AppText>{t('search.downloadAll.empty')}</AppText>
      ) : (
        <>
          <AppText>{t('search.downloadAll.summary')}</AppText>
          <AppText variant="small" isSecondary>
            {t(`search.downloadAll.destination.${files.saveDirectory}`)}
          </AppText>
        </>
      )}
      {excludedCount > 0 && (
        <Callout
          title={t('search.downloadAll.excluded', { excludedCount })}
          message={exclusionReasons.filter(Boolean).join('\n')}
        />
      )}
    </>
  );
}
