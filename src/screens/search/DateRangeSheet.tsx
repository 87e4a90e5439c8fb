import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateRange, DATE_PRESETS, type DateRange, getPresetRange } from './dateRanges';
import { FilterOptionSheet } from './FilterOptionSheet';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { useNow } from '../../hooks/useNow';

interface DateRangeSheetProps {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const initialRange = range ?? getPresetRange('last30Days', now);
  const [selectedName, setSelectedName] = useState(range?.name ?? null);
  const [firstDay, setFirstDay] = useState(initialRange.from);
  const [lastDay, setLastDay] = useState(initialRange.to);
  const customRange = createDateRange('custom', firstDay, lastDay);
  const isReversed = customRange.from > customRange.to;
  const isCustom = selectedName === 'custom';

  function selectOption(name: DateRange['name'] | null): void {
    if (name === 'custom') setSelectedName(name);
    else onChange(name && getPresetRange(name, now));
  }

  return (
    <FilterOptionSheet
      title={t('search.date.sheetTitle')}
      anyLabel={t('search.date.any')}
      options={[...DATE_PRESETS, 'custom' as const].map((value) => ({
        value,
        label: t(`search.date.${value}`),
      }))}
      value={selectedName}
      onChange={selectOption}
      onClose={onClose}
      footer={
        isCustom && (
          <Button
            label={t('search.date.apply')}
            disabled={isReversed}
            onPress={() => onChange(customRange)}
          />
        )
      }
    >
      {isCustom && (
        <>
          <DateField label={t('search.date.from')} value={firstDay} onChange={setFirstDay} />
          <DateField
            label={t('search.date.to')}
            value={lastDay}
            onChange={setLastDay}
            error={isReversed ? t('search.date.reversed') : undefined}
          />
        </>
      )}
    </FilterOptionSheet>
  );
}
