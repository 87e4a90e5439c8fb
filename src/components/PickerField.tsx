import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Field, type FieldProps, getInputBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { SPACE } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string;
  onPress: () => void;
  /** The picker's sheet, while it is open. */
  children: ReactNode;
}

/** A labelled form field whose value is chosen in a sheet. */
export function PickerField({
  icon,
  valueText,
  onPress,
  children,
  ...fieldProps
}: PickerFieldProps) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={onPress}
        style={styles.control}
      >
        <Icon name={icon} />
        <AppText style={styles.value}>{valueText}</AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {children}
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    ...getInputBoxStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  value: { flex: 1 },
}));
