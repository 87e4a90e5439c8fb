import { useTranslation } from 'react-i18next';

import type { MemberKind } from '../../../core/schemas/workspace';
import { Field } from '../../components/Field';
import { PillGroup } from '../../components/PillGroup';

interface RolePickerProps<Kind> {
  kinds: Kind[];
  value: Kind;
  onChange: (kind: Kind) => void;
}

export function RolePicker<Kind extends MemberKind>({
  kinds,
  value,
  onChange,
}: RolePickerProps<Kind>) {
  const { t } = useTranslation();
  const getLabel = (kind: MemberKind) => t(`workspaces.roles.${kind}`);
  const getHint = (kind: MemberKind) => t(`workspaces.roleHints.${kind}`);
  return (
    <Field label={t('workspaces.role')} hint={getHint(value)}>
      <PillGroup
        label={t('workspaces.role')}
        options={kinds.map((kind) => ({ value: kind, label: getLabel(kind) }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
