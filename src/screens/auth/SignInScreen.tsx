import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeForm } from './CodeForm';
import { SignInLayout } from './SignInLayout';
import { SignInStep } from './SignInStep';
import { accountContracts } from '../../../core/contracts/accounts';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FormTextField } from '../../components/FormTextField';
import { EMAIL_INPUT_PROPS } from '../../constants/emailInput';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { findCodeRecipient, useSessionStore } from '../../stores/sessionStore';

const emailFormSchema = accountContracts.requestCode.input.pick({ email: true });

export function SignInScreen() {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState(findCodeRecipient);
  const linkRecipient = usePreferencesStore((store) => store.linkRecipient);
  const request = useCodeRequest(setRecipient);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: recipient ?? linkRecipient?.email ?? '' },
  });
  const submission = useFormSubmission(form, request, ({ email }) => request.run(email));

  function changeAddress(): void {
    useSessionStore.setState({ codeRequest: null });
    setRecipient(null);
  }

  return (
    <SignInLayout>
      {recipient === null ? (
        <SignInStep
          icon="mail-outline"
          title={t('auth.email.title')}
          message={t(linkRecipient ? 'guests.link.signInMessage' : 'auth.email.message')}
        >
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            autoComplete="email"
            autoFocus={!linkRecipient}
            readOnly={request.isBusy}
            onSubmitEditing={() => submission.run()}
          />
          <ActionError action={submission} />
          <Button
            label={t('auth.email.submit')}
            needsConnection
            isBusy={request.isBusy}
            onPress={submission.run}
          />
        </SignInStep>
      ) : (
        <SignInStep
          icon="mail-unread-outline"
          title={t('auth.code.title')}
          message={t('auth.code.message', { email: recipient })}
        >
          <CodeForm email={recipient} />
          <Callout tone="neutral" message={t('auth.code.hint')} />
          <Button
            label={t('auth.code.changeEmail')}
            variant="text"
            isCompact
            onPress={changeAddress}
          />
        </SignInStep>
      )}
    </SignInLayout>
  );
}
