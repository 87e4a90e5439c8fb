import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIONS } from './actionTable';
import type { DocumentActions } from './useDocumentActions';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SPACE } from '../../../constants/theme';

export function ActionMenuSheet({ title, actions }: { title: string; actions: DocumentActions }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={actions.closeSheet}>
      <View style={styles.rows}>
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
