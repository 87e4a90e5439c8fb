import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormerMemberList } from './FormerMemberList';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';
import { TransferSheet } from './TransferSheet';
import type { FormerMember, Membership } from '../../../core/schemas/workspace';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { PillGroup } from '../../components/PillGroup';
import { SearchField } from '../../components/SearchField';
import { SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';
import { useMembers } from '../../hooks/useMembers';
import { useFormerMembers } from '../../hooks/workspaces/useFormerMembers';
import { matchesMemberSearch } from '../../utils/matchesMemberSearch';

const FILTERS = ['colleagues', 'guests', 'admins', 'invited'] as const;
type MemberFilter = (typeof FILTERS)[number];

const FILTER_PREDICATES: Record<MemberFilter, (member: Membership) => boolean> = {
  colleagues: ({ isGuest }) => !isGuest,
  guests: ({ isGuest }) => isGuest,
  admins: ({ role, status }) => role === 'admin' && status === 'active',
  invited: ({ status, isGuest }) => status === 'invited' && !isGuest,
};

export function MemberList() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const members = useMembers();
  const formerMembers = useFormerMembers();
  const [formerOwner, setFormerOwner] = useState<FormerMember | null>(null);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('colleagues');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.data?.find(({ id }) => id === selectedId);
  const matches = members.data
    ?.filter(FILTER_PREDICATES[filter])
    .filter((member) => matchesMemberSearch(member, searchText));
  const showsFormerMembers = formerMembers.length > 0 && filter === 'colleagues' && !searchText;

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('common.memberPicker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PillGroup
        role="tab"
        isDense={!isWide}
        label={t('workspaces.members.title')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`workspaces.members.filters.${value}`),
          count: members.data?.filter(FILTER_PREDICATES[value]).length || undefined,
        }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        source={{ ...members, data: matches }}
        header={
          showsFormerMembers && (
            <FormerMemberList formerMembers={formerMembers} onSelect={setFormerOwner} />
          )
        }
        renderItem={(member) => (
          <MemberCard member={member} onPress={() => setSelectedId(member.id)} />
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('workspaces.members.emptyTitle')}
            message={t('workspaces.members.emptyMessage')}
          />
        }
      />
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
      {formerOwner && (
        <TransferSheet formerMember={formerOwner} onClose={() => setFormerOwner(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.lg, paddingBottom: SPACE.md },
});
