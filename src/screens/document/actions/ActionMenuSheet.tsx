import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIONS } from './actionTable';
import { ConfidentialSwitch } from './ConfidentialSwitch';
import type { DocumentActions } from './useDocumentActions';
import { isAllowed } from '../../../../core/engine/permissions';
import type { DocumentState } from '../../../../core/schemas/document';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SPACE } from '../../../constants/theme';
import { useMemberScope } from '../../../hooks/useSession';

export function ActionMenuSheet({
  state,
  actions,
}: {
  state: DocumentState;
  actions: DocumentActions;
}) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  return (
    <Sheet title={state.title} onClose={actions.closeSheet}>
      <View style={styles.rows}>
        {isAllowed(state, userId, 'setConfidential') && <ConfidentialSwitch state={state} />}
        {actions.menuActions.map((name) => (
          <ListRow
            key={name}
            title={t(`document.actions.${name}`)}
            icon={ACTIONS[name].icon}
            tone={ACTIONS[name].isDestructive ? 'danger' : 'primary'}
            trailing={null}
            needsConnection
            disabled={actions.isDisabled(name)}
            onPress={() => actions.startAction(name)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.lg } });
