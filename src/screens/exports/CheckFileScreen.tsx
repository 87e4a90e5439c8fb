import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckFileIntro } from './CheckFileIntro';
import { CheckResults } from './CheckResults';
import { HashedFileCard } from './HashedFileCard';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { SPACE } from '../../constants/theme';
import { useFileCheck } from '../../hooks/exports/useFileCheck';
import { useIsWide } from '../../hooks/useLayout';

export function CheckFileScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { file, result, pick, lookUp } = useFileCheck();

  return (
    <Screen
      title={t('exporting.check.title')}
      width={file ? 'content' : 'form'}
      footer={
        <Button
          label={t(file ? 'exporting.check.pickAnother' : 'exporting.check.pick')}
          icon="document-attach-outline"
          needsConnection
          isBusy={pick.isBusy || lookUp.isBusy}
          onPress={() => pick.run()}
        />
      }
    >
      <ActionError action={pick} />
      {file ? (
        <View style={[styles.column, isWide && styles.wideRow]}>
          <View style={isWide && styles.fileColumn}>
            <HashedFileCard file={file} />
          </View>
          <View aria-live="polite" style={[styles.column, isWide && styles.resultColumn]}>
            {lookUp.isBusy && <Skeleton />}
            <ActionError action={lookUp} />
            {result && <CheckResults result={result} />}
          </View>
        </View>
      ) : (
        <CheckFileIntro />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.lg },
  wideRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.gutter },
  fileColumn: { flex: 2 },
  resultColumn: { flex: 3 },
});
