import { useTranslation } from 'react-i18next';

import type { WorkspaceRole } from '../../../core/schemas/workspace';
import { Field } from '../../components/Field';
import { PillGroup } from '../../components/PillGroup';

export function RolePicker({
  value,
  onChange,
}: {
  value: WorkspaceRole;
  onChange: (role: WorkspaceRole) => void;
}) {
  const { t } = useTranslation();
  return (
    <Field label={t('workspaces.role')} hint={t(`workspaces.roleHints.${value}`)}>
      <PillGroup
        label={t('workspaces.role')}
        options={[
          { value: 'member', label: t('workspaces.roles.member') },
          { value: 'admin', label: t('workspaces.roles.admin') },
        ]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
