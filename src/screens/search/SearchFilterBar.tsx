import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from './DateRangeSheet';
import { KindSheet } from './KindSheet';
import type { DateFilter, SearchFilters } from './searchParams';
import { StatusSheet } from './StatusSheet';
import { Pill } from '../../components/Pill';
import { PillScroller } from '../../components/PillGroup';
import { FILING_APPEARANCE } from '../../constants/documentAppearance';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useLayout';

const MENU_NAMES = ['kind', 'status', 'date'] as const;

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isWide = useIsWide();
  const [openMenu, setOpenMenu] = useState<(typeof MENU_NAMES)[number] | null>(null);
  const { kind, statuses, date, isAwaitingFiling } = filters;
  const closeMenu = () => setOpenMenu(null);

  function applyFilters(changes: Partial<SearchFilters>): void {
    closeMenu();
    onChange({ ...filters, ...changes });
  }

  function formatRange({ name, from, to }: DateFilter): string {
    if (name !== 'custom') return t(`search.date.${name}`);
    const dates = [from, to].flatMap((time) => (time === null ? [] : formatDate(time)));
    if (dates.length === 2) return dates.join(' – ');
    return t(`search.date.${to === null ? 'from' : 'to'}.alone`, { date: dates[0] });
  }

  const statusNames = statuses.map((status) => t(`common.status.${status}`));
  const valueLabels = {
    kind: kind && t(`common.kind.${kind}`),
    status: statusNames.join(', ') || null,
    date: date && t(`search.date.summary.${date.field}`, { range: formatRange(date) }),
  };
  // A list of statuses would push the next filters off a phone's screen.
  const shortLabels = {
    ...valueLabels,
    ...(statuses.length > 1 && { status: `${statusNames[0]} +${statuses.length - 1}` }),
  };

  return (
    <>
      <PillScroller role="group" aria-label={t('search.filters')}>
        {MENU_NAMES.map((name) => (
          <Pill
            key={name}
            label={shortLabels[name] ?? t(`search.${name}.title`)}
            aria-label={`${t(`search.${name}.title`)}: ${valueLabels[name] ?? t(`search.${name}.any`)}`}
            isSelected={valueLabels[name] !== null}
            isDense={!isWide}
            hasMenu
            onPress={() => setOpenMenu(name)}
          />
        ))}
        <Pill
          role="checkbox"
          aria-checked={isAwaitingFiling}
          icon={FILING_APPEARANCE.awaiting.icon}
          label={t('common.filingStatus.awaiting')}
          isSelected={isAwaitingFiling}
          isDense={!isWide}
          onPress={() => applyFilters({ isAwaitingFiling: !isAwaitingFiling })}
        />
      </PillScroller>
      {openMenu === 'kind' && (
        <KindSheet
          kind={kind}
          onChange={(value) => applyFilters({ kind: value })}
          onClose={closeMenu}
        />
      )}
      {openMenu === 'status' && (
        <StatusSheet
          statuses={statuses}
          onChange={(value) => applyFilters({ statuses: value })}
          onClose={closeMenu}
        />
      )}
      {openMenu === 'date' && (
        <DateRangeSheet
          filter={date}
          onChange={(value) => applyFilters({ date: value })}
          onClose={closeMenu}
        />
      )}
    </>
  );
}
