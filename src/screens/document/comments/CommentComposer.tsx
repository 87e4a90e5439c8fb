import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionError } from '../../../components/ActionError';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { LAYOUT, RADIUS, SPACE } from '../../../constants/theme';
import type { CommentForm } from '../../../hooks/document/useCommentForm';
import { useCall } from '../../../hooks/useCall';
import { useTheme } from '../../../hooks/useTheme';

interface CommentComposerProps {
  documentId: string;
  form: CommentForm;
  /** The page that the comment can be linked to; null when there is no file. */
  pageNumber: number | null;
}

export function CommentComposer({ documentId, form, pageNumber }: CommentComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
          <Touchable
            role="checkbox"
            aria-checked={pageLink.value}
            onPress={() => pageLink.onChange(!pageLink.value)}
            style={styles.pageLink}
          >
            <Icon
              name={pageLink.value ? 'checkbox' : 'square-outline'}
              size={22}
              color={colors.primary}
            />
            <AppText variant="label">{t('document.comments.linkToPage', { pageNumber })}</AppText>
          </Touchable>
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
  pageLink: {
    minHeight: LAYOUT.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  post: { minWidth: 80, marginLeft: 'auto' },
});
