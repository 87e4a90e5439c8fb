import type { ReactNode } from 'react';

import type { PillContent } from '../../components/Pill';
import { PillGroup } from '../../components/PillGroup';
import { Sheet } from '../../components/Sheet';

interface FilterOptionSheetProps<Value> {
  title: string;
  /** The label of the null value, which turns the filter off. */
  anyLabel: string;
  options: (PillContent & { value: Value })[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function FilterOptionSheet<Value>({
  anyLabel,
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: FilterOptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <PillGroup<Value | null>
        label={sheetProps.title}
        options={[{ value: null, label: anyLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
      {children}
    </Sheet>
  );
}
