import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { FilingChip } from './FilingChip';
import { Icon, type IconName } from './Icon';
import { isOverdue } from '../../core/engine/selectors';
import { isDueSoon } from '../../core/engine/urgency';
import type { DocumentRow } from '../../core/schemas/document';
import { ROLE_ICONS } from '../constants/documentAppearance';
import { SPACE } from '../constants/theme';
import { useFormat } from '../hooks/useFormat';
import { useMemberScope } from '../hooks/useSession';
import { createStylesHook, useTheme } from '../hooks/useTheme';

interface RowProps {
  row: DocumentRow;
  now: number;
}

/** The small print under a card's divider: who holds the document, its deadline and its marks. */
export function DocumentCardFacts({ row, now }: RowProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormat();
  const { userId } = useMemberScope();
  const styles = useStyles();
  return (
    <View style={styles.facts}>
      {row.status === 'draft' && (
        <Fact
          icon="copy-outline"
          text={row.fileId ? t('common.pages', { count: row.pageCount }) : t('inbox.card.noFile')}
        />
      )}
      {row.pendingSince === null ? (
        <Fact
          icon="time-outline"
          text={t('inbox.card.updated', { time: formatRelativeTime(row.updatedAt, now) })}
        />
      ) : (
        <HolderFact row={row} durationMs={now - row.pendingSince} />
      )}
      {row.initiatorId !== userId && (
        <Fact icon="paper-plane-outline" text={t('inbox.card.from', { name: row.initiatorName })} />
      )}
      <DeadlineFact row={row} now={now} />
      {row.filingStatus && <FilingChip status={row.filingStatus} />}
      {row.isArchived && <Chip icon="archive-outline" label={t('inbox.card.archived')} />}
      {!row.readerIds.includes(userId) && (
        <Fact icon="lock-closed-outline" text={t('inbox.card.noAccess')} />
      )}
    </View>
  );
}

function HolderFact({ row, durationMs }: { row: DocumentRow; durationMs: number }) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const duration = useFormat().formatDuration(durationMs);

  if (row.pendingIds.includes(userId)) {
    const role = row.pendingSignerIds.includes(userId) ? 'signer' : 'coordinator';
    const text = t(`inbox.card.heldByMe.${role}`, { duration });
    return <Fact icon={ROLE_ICONS[role]} text={text} isEmphasized />;
  }
  const [name, ...otherNames] = row.pendingNames;
  return otherNames.length === 0 ? (
    <Fact icon="person-outline" text={t('inbox.card.heldByOne', { name, duration })} />
  ) : (
    <Fact
      icon="people-outline"
      text={t('inbox.card.heldByMany', { name, otherCount: otherNames.length, duration })}
    />
  );
}

function DeadlineFact({ row, now }: RowProps) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormat();
  if (row.deadline === null) return null;

  if (isDueSoon(row, now)) {
    const time = formatRelativeTime(row.deadline, now);
    return <Chip tone="warning" icon="alarm-outline" label={t('inbox.card.due', { time })} />;
  }
  const time = formatDate(row.deadline);
  return isOverdue(row, now) ? (
    <Chip tone="danger" icon="alert-circle-outline" label={t('inbox.card.overdue', { time })} />
  ) : (
    <Fact icon="calendar-outline" text={t('inbox.card.due', { time })} />
  );
}

const Fact = memo(function Fact({
  icon,
  text,
  isEmphasized,
}: {
  icon: IconName;
  text: string;
  isEmphasized?: boolean;
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isEmphasized ? colors.primary : colors.textSecondary;
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant={isEmphasized ? 'badge' : 'caption'} color={color}>
        {text}
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.sm,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
