import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionError } from './ActionError';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { isColleague, type Membership } from '../../core/schemas/workspace';
import { SPACE } from '../constants/theme';
import { useAbsenceLabel } from '../hooks/useAbsenceLabel';
import type { Action } from '../hooks/useAction';
import { useMembers } from '../hooks/useMembers';
import { formatName } from '../utils/formatNames';
import { matchesMemberSearch } from '../utils/matchesMemberSearch';

interface MemberPickerSheetProps {
  title: string;
  description?: string;
  excludedUserIds: string[];
  /** The action that `onPick` runs, for its progress and its error. */
  action?: Pick<Action, 'isBusy' | 'error' | 'retry'>;
  /** Defaults to the active members who are not guests. */
  isEligible?: (member: Membership) => boolean;
  /** Content below the search field. */
  renderExtra?: (searchText: string) => ReactNode;
  onPick: (member: Membership) => void;
  onClose: () => void;
}

export function MemberPickerSheet({ title, action, onClose, ...props }: MemberPickerSheetProps) {
  const footer = action?.error && <ActionError action={action} />;
  return (
    <Sheet title={title} action={action} footer={footer} isScrollable={false} onClose={onClose}>
      <MemberOptions {...props} />
    </Sheet>
  );
}

function MemberOptions({
  description,
  excludedUserIds,
  isEligible = isColleague,
  renderExtra,
  onPick,
}: Omit<MemberPickerSheetProps, 'title' | 'onClose'>) {
  const { t } = useTranslation();
  const members = useMembers();
  const getAbsenceLabel = useAbsenceLabel();
  const [searchText, setSearchText] = useState('');
  const candidates = members.data
    ?.filter((member) => isEligible(member) && !excludedUserIds.includes(member.userId))
    .filter((member) => matchesMemberSearch(member, searchText));

  return (
    <>
      <View style={styles.search}>
        {description !== undefined && (
          <AppText variant="small" isSecondary>
            {description}
          </AppText>
        )}
        <SearchField
          label={t('common.memberPicker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {renderExtra?.(searchText)}
      </View>
      <PagedList
        source={{ ...members, data: candidates }}
        rowGap={0}
        empty={
          renderExtra ? (
            <AppText variant="small" isSecondary>
              {t('common.memberPicker.noMatch')}
            </AppText>
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('common.memberPicker.emptyTitle')}
              message={t('common.memberPicker.emptyMessage')}
            />
          )
        }
        renderItem={(member) => (
          <View style={styles.row}>
            <ListRow
              title={formatName(t, member)}
              subtitle={
                member.status === 'invited'
                  ? t('guests.picker.invited')
                  : [getAbsenceLabel(member), member.position, member.email]
                      .filter(Boolean)
                      .join(' · ')
              }
              leading={<Avatar name={member.fullName} />}
              needsConnection
              onPress={() => onPick(member)}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACE.md, paddingHorizontal: SPACE.gutter },
  row: { marginHorizontal: -SPACE.lg },
});
