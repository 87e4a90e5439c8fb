import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkspaceRole } from '../../../core/schemas/workspace';
import { AppText } from '../../components/AppText';
import { PillGroup } from '../../components/PillGroup';
import { SPACE } from '../../constants/theme';

export function RolePicker({
  value,
  onChange,
}: {
  value: WorkspaceRole;
  onChange: (role: WorkspaceRole) => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('workspaces.role')}</AppText>
      <PillGroup
        label={t('workspaces.role')}
        options={[
          { value: 'member', label: t('workspaces.roles.member') },
          { value: 'admin', label: t('workspaces.roles.admin') },
        ]}
        value={value}
        onChange={onChange}
      />
      <AppText variant="small" isSecondary>
        {t(`workspaces.roleHints.${value}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
