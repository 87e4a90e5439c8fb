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
import { type CheckScope, useFileCheck } from '../../hooks/exports/useFileCheck';

export function CheckFileScreen() {
  return <FileCheck scope="documents" />;
}

/** The page to which a certificate's address and QR code lead. */
export function CheckCopyScreen() {
  return <FileCheck scope="copies" />;
}

function FileCheck({ scope }: { scope: CheckScope }) {
  const { t } = useTranslation();
  const { file, result, selection, lookUp, pickFile } = useFileCheck(scope);

  return (
    <Screen
      title={t(scope === 'copies' ? 'exporting.check.copyTitle' : 'exporting.check.title')}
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
              {result && <CheckResults scope={scope} file={file} result={result} />}
            </View>
          }
        />
      ) : (
        <CheckFileIntro scope={scope} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACE.gutter } });
