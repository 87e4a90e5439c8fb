import { useTranslation } from 'react-i18next';

import { type DocumentKind, documentKindSchema } from '../../../core/schemas/document';
import { PillGroup } from '../../components/PillGroup';
import { Sheet } from '../../components/Sheet';
import { KIND_ICONS } from '../../constants/documentAppearance';

interface KindSheetProps {
  kind: DocumentKind | null;
  onChange: (kind: DocumentKind | null) => void;
  onClose: () => void;
}

export function KindSheet({ kind, onChange, onClose }: KindSheetProps) {
  const { t } = useTranslation();
  const kindOptions = documentKindSchema.options.map((value) => ({
    value,
    label: t(`common.kind.${value}`),
    icon: KIND_ICONS[value],
  }));
  return (
    <Sheet title={t('search.kind.title')} onClose={onClose}>
      <PillGroup<DocumentKind | null>
        label={t('search.kind.title')}
        options={[{ value: null, label: t('search.kind.any') }, ...kindOptions]}
        value={kind}
        onChange={onChange}
      />
    </Sheet>
  );
}
