import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './Field';
import { MemberPickerSheet } from './MemberPickerSheet';
import { PickerField } from './PickerField';
import type { Membership } from '../../core/schemas/workspace';
import { useMembers } from '../hooks/useMembers';

interface MemberFieldProps extends FieldProps {
  userId: string | undefined;
  placeholder?: string;
  excludedUserIds: string[];
  onChange: (userId: string) => void;
}

/** A form field for one active member who is not a guest. */
export function MemberField({
  userId,
  placeholder,
  excludedUserIds,
  onChange,
  ...fieldProps
}: MemberFieldProps) {
  const { t } = useTranslation();
  const member = useMembers().data?.find((candidate) => candidate.userId === userId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickMember(picked: Membership): void {
    setIsPickerOpen(false);
    onChange(picked.userId);
  }

  return (
    <PickerField
      {...fieldProps}
      icon="person-outline"
      valueText={member?.fullName ?? placeholder ?? t('continuity.chooseMember')}
      onPress={() => setIsPickerOpen(true)}
    >
      {isPickerOpen && (
        <MemberPickerSheet
          title={fieldProps.label}
          excludedUserIds={excludedUserIds}
          onPick={pickMember}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}
