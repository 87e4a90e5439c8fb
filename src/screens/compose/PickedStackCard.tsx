import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { FileSelection } from '../../hooks/compose/useFileSelection';
import { useFormat } from '../../hooks/useFormat';

/** More rows would push the details of a long stack off a phone's screen. */
const COLLAPSED_ROW_COUNT = 2;

export function PickedStackCard({
  selection: { files, pickFiles, removeFile },
}: {
  selection: FileSelection;
}) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFiles = isExpanded ? files : files.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card isList>
      <ListRow
        icon="documents-outline"
        tone="success"
        title={t('compose.stack.title', { count: files.length })}
        subtitle={t('compose.stack.titlesHint')}
        trailing={
          <IconButton
            icon="swap-horizontal"
            label={t('compose.file.change')}
            variant="secondary"
            onPress={pickFiles}
          />
        }
      />
      {shownFiles.map((file, index) => (
        <ListRow
          key={index}
          title={file.name}
          subtitle={formatFileSize(file.byteCount)}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('compose.file.remove', { name: file.name })}
              onPress={() => removeFile(file)}
            />
          }
        />
      ))}
      {shownFiles.length < files.length && (
        <Button
          label={t('compose.stack.showAll')}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
