import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  type PrivateSection,
  type Profile,
  type ProfileInput,
  profileSchema,
} from '../../../core/schemas/user';
import { saveProfile } from '../../services/profileService';
import { useAction } from '../useAction';
import { useSession } from '../useSession';

function toFormValues({ personal, bank, company }: Partial<Profile>): ProfileInput {
  return {
    personal: {
      fullName: personal?.fullName ?? '',
      position: personal?.position ?? '',
      phone: personal?.phone ?? '',
    },
    bank: {
      bankName: bank?.bankName ?? '',
      accountNumber: bank?.accountNumber ?? '',
      bankCode: bank?.bankCode ?? '',
    },
    company: {
      legalName: company?.legalName ?? '',
      taxId: company?.taxId ?? '',
      address: company?.address ?? '',
    },
  };
}

export function useProfileForm(initialProfile: Partial<Profile>, onSaved?: () => void) {
  const { user } = useSession();
  const { control, handleSubmit, reset, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: toFormValues(initialProfile),
  });
  const values = useWatch({ control });
  const save = useAction((profile: Profile) => saveProfile(user.id, profile), {
    onSuccess(_output, profile) {
      reset(toFormValues(profile));
      onSaved?.();
    },
  });

  function clearSection(section: PrivateSection): void {
    setValue(section, toFormValues({})[section], { shouldDirty: true });
    clearErrors(section);
  }

  return {
    control,
    values,
    save,
    isDirty: formState.isDirty,
    hasErrors: Object.keys(formState.errors).length > 0,
    submit: handleSubmit((profile) => save.run(profile)),
    clearSection,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
