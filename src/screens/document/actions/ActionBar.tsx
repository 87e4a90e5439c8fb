import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIONS } from './actionTable';
import { BarButton } from './BarButton';
import { NextDocumentButton } from './NextDocumentButton';
import type { DocumentActions } from './useDocumentActions';
import { SPACE } from '../../../constants/theme';

/** One row of buttons. It wraps only where two labels do not fit, as with enlarged text. */
export function ActionBar({
  documentId,
  actions,
}: {
  documentId: string;
  actions: DocumentActions;
}) {
  const { t } = useTranslation();
  const { barActions, offersNextDocument } = actions;
  const mainAction = offersNextDocument ? undefined : barActions.at(-1);
  return (
    <View role="group" aria-label={t('document.actionBar')} style={styles.bar}>
      {barActions.map((name) => (
        <BarButton
          key={name}
          label={t(`document.actions.${name}`)}
          icon={ACTIONS[name].icon}
          isMain={name === mainAction}
          isDestructive={ACTIONS[name].isDestructive}
          needsConnection
          disabled={actions.isDisabled(name)}
          isBusy={actions.isBusy(name)}
          onPress={() => actions.startAction(name)}
        />
      ))}
      {offersNextDocument && <NextDocumentButton currentDocumentId={documentId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
