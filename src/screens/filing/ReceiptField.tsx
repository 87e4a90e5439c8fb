import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { TransferProgress } from '../../components/TransferProgress';
import { SPACE } from '../../constants/theme';
import type { FilingSubmission } from '../../hooks/filing/useFilingSubmission';

export function ReceiptField({ submission }: { submission: FilingSubmission }) {
  const { t } = useTranslation();
  const { receipt } = submission;
  const [file] = receipt.files;
  return (
    <Field label={t('filing.receipt.label')} isOptional>
      {file ? (
        <View style={styles.file}>
          <IconTile icon="document-attach-outline" />
          <AppText numberOfLines={2} style={styles.fileName}>
            {file.name}
          </AppText>
          <IconButton
            icon="trash-outline"
            label={t('filing.receipt.remove')}
            onPress={() => receipt.removeFile(file)}
          />
        </View>
      ) : (
        <Button
          label={t('filing.receipt.attach')}
          icon="attach"
          variant="secondary"
          onPress={receipt.pickFiles}
        />
      )}
      <TransferProgress label={t('filing.receipt.uploading')} action={submission} />
      <ActionError action={{ error: receipt.error, retry: receipt.pickFiles }} />
    </Field>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fileName: { flex: 1 },
});
