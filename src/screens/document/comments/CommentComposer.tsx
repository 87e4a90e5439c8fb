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
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { IsLockedContext } from '../../../hooks/useIsLocked';

interface CommentComposerProps {
  documentId: string;
  commentForm: CommentForm;
  /** The page that the comment can be linked to; null when there is no file. */
  pageNumber: number | null;
}

export function CommentComposer({
  documentId,
  commentForm: { form, addComment },
  pageNumber,
}: CommentComposerProps) {
  const { t } = useTranslation();
  const { field: pageLink } = useController({ control: form.control, name: 'isLinkedToPage' });
  const submission = useFormSubmission(form, addComment, ({ text, isLinkedToPage }) =>
    addComment.run({ documentId, text, page: isLinkedToPage ? pageNumber : null }),
  );

  return (
    <Card>
      <IsLockedContext value={addComment.isBusy}>
        <FormTextField
          control={form.control}
          name="text"
          label={t('document.comments.field')}
          placeholder={t('document.comments.placeholder')}
          isLabelHidden
          multiline
        />
      </IsLockedContext>
      <ActionError action={submission} />
      <View style={styles.controls}>
        {pageNumber !== null && (
          <IsLockedContext value={addComment.isBusy}>
            <Checkbox
              label={t('document.comments.linkToPage', { pageNumber })}
              isChecked={pageLink.value}
              onChange={pageLink.onChange}
            />
          </IsLockedContext>
        )}
        <Button
          label={t('document.comments.post')}
          isCompact
          needsConnection
          isBusy={addComment.isBusy}
          onPress={submission.run}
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
