import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckFileIntro } from './CheckFileIntro';
import { CheckResults } from './CheckResults';
import { HashedFileCard } from './HashedFileCard';
import { ActionError } from '../../components/ActionError';
import { FooterButton } from '../../components/FooterButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TwoColumns } from '../../components/TwoColumns';
import { SPACE } from '../../constants/theme';
import { useFileCheck } from '../../hooks/exports/useFileCheck';

export function CheckFileScreen() {
  const { t } = useTranslation();
  const { file, result, selection, lookUp, pickFile } = useFileCheck();

  return (
    <Screen
      title={t('exporting.check.title')}
      width="content"
      footer={
        <FooterButton
          label={t(file ? 'exporting.check.pickAnother' : 'exporting.check.pick')}
          icon="document-attach-outline"
          needsConnection
          isBusy={selection.isBusy || lookUp.isBusy}
          onPress={pickFile}
        />
      }
    >
      <ActionError action={selection} />
      {file ? (
        <TwoColumns
          first={<HashedFileCard file={file} />}
          second={
            <View aria-live="polite" style={styles.results}>
              {lookUp.isBusy && <Skeleton />}
              <ActionError action={lookUp} />
              {result && <CheckResults result={result} />}
            </View>
          }
        />
      ) : (
        <CheckFileIntro />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACE.gutter } });
