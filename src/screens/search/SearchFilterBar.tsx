import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from './dateRanges';
import { DateRangeSheet } from './DateRangeSheet';
import { FilterOptionSheet } from './FilterOptionSheet';
import type { SearchFilters } from './searchParams';
import { documentKindSchema, documentStatusSchema } from '../../../core/schemas/document';
import { Pill } from '../../components/Pill';
import { PillScroller } from '../../components/PillGroup';
import {
  FILING_APPEARANCE,
  KIND_ICONS,
  STATUS_APPEARANCE,
} from '../../constants/documentAppearance';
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
  const { kind, status, dateRange, isAwaitingFiling } = filters;
  const closeMenu = () => setOpenMenu(null);

  function applyFilters(changes: Partial<SearchFilters>): void {
    closeMenu();
    onChange({ ...filters, ...changes });
  }

  function formatRange({ name, from, to }: DateRange): string {
    return name === 'custom' ? `${formatDate(from)} – ${formatDate(to)}` : t(`search.date.${name}`);
  }

  const valueLabels = {
    kind: kind && t(`common.kind.${kind}`),
    status: status && t(`common.status.${status}`),
    date: dateRange && formatRange(dateRange),
  };

  return (
    <>
      <PillScroller role="group" aria-label={t('search.filters')}>
        {MENU_NAMES.map((name) => (
          <Pill
            key={name}
            label={valueLabels[name] ?? t(`search.${name}.title`)}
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
        <FilterOptionSheet
          title={t('search.kind.title')}
          anyLabel={t('search.kind.any')}
          options={documentKindSchema.options.map((value) => ({
            value,
            label: t(`common.kind.${value}`),
            icon: KIND_ICONS[value],
          }))}
          value={kind}
          onChange={(value) => applyFilters({ kind: value })}
          onClose={closeMenu}
        />
      )}
      {openMenu === 'status' && (
        <FilterOptionSheet
          title={t('search.status.title')}
          anyLabel={t('search.status.any')}
          options={documentStatusSchema.options.map((value) => ({
            value,
            label: t(`common.status.${value}`),
            icon: STATUS_APPEARANCE[value].icon,
          }))}
          value={status}
          onChange={(value) => applyFilters({ status: value })}
          onClose={closeMenu}
        />
      )}
      {openMenu === 'date' && (
        <DateRangeSheet
          range={dateRange}
          onChange={(range) => applyFilters({ dateRange: range })}
          onClose={closeMenu}
        />
      )}
    </>
  );
}
