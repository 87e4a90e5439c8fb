import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createDateRange,
  DATE_PRESETS,
  type DateRange,
  getPresetRange,
  isRangeReversed,
} from './dateRanges';
import { RangeEndField } from './RangeEndField';
import type { DateFilter } from './searchParams';
import { Button } from '../../components/Button';
import { PillGroup } from '../../components/PillGroup';
import { SegmentedButtons } from '../../components/SegmentedButtons';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';

const DATE_FIELDS = ['created', 'signed'] as const;
const RANGE_NAMES = [null, ...DATE_PRESETS, 'custom'] as const;

interface DateRangeSheetProps {
  filter: DateFilter | null;
  onChange: (filter: DateFilter | null) => void;
  onClose: () => void;
}

export function DateRangeSheet({ filter, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const initialRange = filter ?? getPresetRange('last30Days', now);
  const [field, setField] = useState(filter?.field ?? 'created');
  const [selectedName, setSelectedName] = useState(filter?.name ?? null);
  const [firstDay, setFirstDay] = useState(initialRange.from);
  const [lastDay, setLastDay] = useState(initialRange.to);
  const selectedRange = selectedName && createDateRange(selectedName, firstDay, lastDay);
  const isReversed = selectedRange !== null && isRangeReversed(selectedRange);
  const isCustom = selectedName === 'custom';
  const needsConfirmation = selectedRange !== null && (isCustom || field !== filter?.field);

  function selectRange(name: DateRange['name'] | null): void {
    if (name === 'custom') setSelectedName(name);
    else onChange(name && { field, ...getPresetRange(name, now) });
  }

  return (
    <Sheet
      title={t('search.date.title')}
      onClose={onClose}
      footer={
        needsConfirmation && (
          <Button
            label={t('search.apply')}
            disabled={isReversed}
            onPress={() => onChange({ field, ...selectedRange })}
          />
        )
      }
    >
      <SegmentedButtons
        label={t('search.date.fieldLabel')}
        options={DATE_FIELDS.map((value) => ({ value, label: t(`search.date.fields.${value}`) }))}
        value={field}
        onChange={setField}
      />
      <PillGroup
        label={t('search.date.rangeLabel')}
        options={RANGE_NAMES.map((value) => ({ value, label: t(`search.date.${value ?? 'any'}`) }))}
        value={selectedName}
        onChange={selectRange}
      />
      {isCustom && (
        <>
          <RangeEndField end="from" value={firstDay} onChange={setFirstDay} />
          <RangeEndField
            end="to"
            value={lastDay}
            onChange={setLastDay}
            error={isReversed ? t('search.date.reversed') : undefined}
          />
        </>
      )}
    </Sheet>
  );
}
