import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentGate } from './DocumentGate';
import { ReaderList } from './ReaderList';
import { getReaderIds } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FooterButton } from '../../components/FooterButton';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoColumns } from '../../components/TwoColumns';
import { useCopyLink } from '../../hooks/document/useCopyLink';
import { useDocumentState } from '../../hooks/document/useDocumentState';
import { useCall } from '../../hooks/useCall';
import type { ScreenProps } from '../../navigation/types';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const source = useDocumentState(documentId);
  return (
    <DocumentGate
      title={t('document.share.title')}
      documentId={documentId}
      source={source}
      operation="share"
    >
      {(state) => <ShareSettings state={state} />}
    </DocumentGate>
  );
}

function ShareSettings({ state }: { state: DocumentState }) {
  const { t } = useTranslation();
  const { link, copyLink } = useCopyLink(state.id);
  const [isPicking, setIsPicking] = useState(false);
  const share = useCall('shareDocument', { onSuccess: () => setIsPicking(false) });

  function closePicker(): void {
    setIsPicking(false);
    share.reset();
  }

  const footer = (
    <FooterButton
      label={t('document.share.addObserver')}
      icon="person-add-outline"
      needsConnection
      isBusy={share.isBusy}
      onPress={() => setIsPicking(true)}
    />
  );
  const linkSection = (
    <Section title={t('document.share.link')} description={t('document.share.linkHint')}>
      <Card>
        <AppText variant="small" isSecondary selectable numberOfLines={1}>
          {link}
        </AppText>
        <Button
          label={t('document.share.copyLink')}
          icon="link-outline"
          variant="secondary"
          onPress={copyLink}
        />
      </Card>
    </Section>
  );
  const readersSection = (
    <Section title={t('document.share.readers')} description={t('document.share.readersHint')}>
      <ReaderList state={state} />
    </Section>
  );
  return (
    <Screen
      title={t('document.share.title')}
      subtitle={state.title}
      width="content"
      footer={footer}
    >
      <TwoColumns first={linkSection} second={readersSection} />
      {isPicking && (
        <MemberPickerSheet
          title={t('document.share.addObserver')}
          excludedUserIds={getReaderIds(state)}
          action={share}
          onPick={({ userId }) => share.run({ documentId: state.id, userId })}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}
