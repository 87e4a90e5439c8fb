import { get, useWatch } from 'react-hook-form';

import {
  type PrivateSection,
  type Profile,
  type ProfileInput,
  profileSchema,
} from '../../../core/schemas/user';
import { type ProfileEdits, saveProfileEdits } from '../../services/profileService';
import { useAction } from '../useAction';
import { useFormSubmission } from '../useFormSubmission';
import { useRecordForm } from '../useRecordForm';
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

/** Follows `storedProfile` and saves only the edited fields, which keeps another device's changes. */
export function useProfileForm(storedProfile: Partial<Profile>, onSaved?: () => void) {
  const { user } = useSession();
  const { form, hasEdits, pickEditedValues } = useRecordForm(
    profileSchema,
    toFormValues(storedProfile),
  );
  const { control, reset, setValue, clearErrors, formState } = form;
  const values = useWatch({ control });

  function pickEditedFields(sections: Partial<Profile>): ProfileEdits {
    const entries = Object.entries(sections).map(([section, fields]) => {
      const isEdited = ([name]: [string, unknown]) =>
        get(formState.dirtyFields, `${section}.${name}`);
      return [section, fields && Object.fromEntries(Object.entries(fields).filter(isEdited))];
    });
    return Object.fromEntries(entries);
  }

  const saveAction = useAction(
    (sections: Partial<Profile>) => saveProfileEdits(user.id, pickEditedFields(sections)),
    {
      onSuccess(_output, sections) {
        reset(toFormValues({ ...storedProfile, ...sections }), { keepDirtyValues: false });
        onSaved?.();
      },
    },
  );
  const save = useFormSubmission(form, saveAction, (profile) =>
    saveAction.run(pickEditedValues(profile)),
  );

  function clearSection(section: PrivateSection): void {
    setValue(section, toFormValues({})[section], { shouldDirty: true });
    clearErrors(section);
  }

  return {
    control,
    values,
    save,
    hasEdits,
    hasErrors: Object.keys(formState.errors).length > 0,
    clearSection,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
