import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ACTION_APPEARANCE } from './actionAppearance';
import { NextDocumentLink } from './NextDocumentLink';
import type { DocumentActions } from './useDocumentActions';
import { Button } from '../../../components/Button';
import { SPACE } from '../../../constants/theme';

/** In a narrower window, two long labels share a row only in smaller type and without an icon. */
const FULL_SIZE_MIN_WINDOW_WIDTH = 380;

export function ActionBar({
  documentId,
  actions,
}: {
  documentId: string;
  actions: DocumentActions;
}) {
  const { t } = useTranslation();
  const { barActions } = actions;
  const mainAction = barActions.at(-1);
  const isCompact = useWindowDimensions().width < FULL_SIZE_MIN_WINDOW_WIDTH;
  return (
    <View style={styles.bar}>
      {barActions.length > 0 && (
        <View style={[styles.buttons, barActions.includes('decline') && styles.separatedButtons]}>
          {barActions.map((name) => (
            <Button
              key={name}
              variant={ACTION_APPEARANCE[name].variant}
              icon={!isCompact && name === mainAction ? ACTION_APPEARANCE[name].icon : undefined}
              label={t(`document.actions.${name}`)}
              isCompact={isCompact}
              needsConnection
              disabled={actions.isDisabled(name)}
              isBusy={actions.isBusy(name)}
              onPress={() => actions.startAction(name)}
              style={[
                styles.button,
                name === mainAction && (barActions.length > 2 ? styles.fullRow : styles.mainButton),
              ]}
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
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.sm },
  mainButton: { flexGrow: 2 },
  fullRow: { width: '100%' },
});
