import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTION_APPEARANCE } from './actionAppearance';
import { NextDocumentLink } from './NextDocumentLink';
import type { DocumentActions } from './useDocumentActions';
import { Button } from '../../../components/Button';
import { SPACE } from '../../../constants/theme';

export function ActionBar({
  documentId,
  actions,
}: {
  documentId: string;
  actions: DocumentActions;
}) {
  const { t } = useTranslation();
  const { barActions } = actions;
  return (
    <View style={styles.bar}>
      {barActions.length > 0 && (
        <View style={[styles.buttons, barActions.includes('decline') && styles.separatedButtons]}>
          {barActions.map((name) => (
            <Button
              key={name}
              {...ACTION_APPEARANCE[name]}
              label={t(`document.actions.${name}`)}
              needsConnection
              disabled={actions.isDisabled(name)}
              isBusy={actions.isBusy(name)}
              onPress={() => actions.startAction(name)}
              style={name === barActions.at(-1) ? styles.mainButton : styles.button}
            />
          ))}
        </View>
      )}
      {actions.offersNextDocument && <NextDocumentLink currentDocumentId={documentId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  separatedButtons: { gap: SPACE.xxl },
  button: { flexGrow: 1, maxWidth: '100%' },
  mainButton: { flexGrow: 4, maxWidth: '100%' },
});
