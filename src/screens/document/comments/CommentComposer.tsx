import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionError } from '../../../components/ActionError';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { FormTextField } from '../../../components/FormTextField';
import { SPACE } from '../../../constants/theme';
import type { CommentForm } from '../../../hooks/document/useCommentForm';
import { useCall } from '../../../hooks/useCall';

interface CommentComposerProps {
  documentId: string;
  form: CommentForm;
  /** The page that the comment can be linked to; null when there is no file. */
  pageNumber: number | null;
}

export function CommentComposer({ documentId, form, pageNumber }: CommentComposerProps) {
  const { t } = useTranslation();
  const { field: pageLink } = useController({ control: form.control, name: 'isLinkedToPage' });
  const addComment = useCall('addComment', { onSuccess: () => form.reset() });
  const submitComment = form.handleSubmit(({ text, isLinkedToPage }) =>
    addComment.run({ documentId, text, page: isLinkedToPage ? pageNumber : null }),
  );

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="text"
        label={t('document.comments.field')}
        placeholder={t('document.comments.placeholder')}
        isLabelHidden
        multiline
        readOnly={addComment.isBusy}
      />
      <ActionError action={{ error: addComment.error, retry: submitComment }} />
      <View style={styles.controls}>
        {pageNumber !== null && (
          <Checkbox
            label={t('document.comments.linkToPage', { pageNumber })}
            isChecked={pageLink.value}
            onChange={pageLink.onChange}
          />
        )}
        <Button
          label={t('document.comments.post')}
          isCompact
          needsConnection
          isBusy={addComment.isBusy}
          onPress={submitComment}
          style={styles.post}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  post: { minWidth: 80, marginLeft: 'auto' },
});
