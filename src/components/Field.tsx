import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { LAYOUT, RADIUS, SPACE, type Theme } from '../constants/theme';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, where a placeholder says the same. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. The control sets its own `aria-label`. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" isSecondary>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The filled box of a text input, or of a button that stands among text inputs. */
export function getInputBoxStyle(colors: Theme['colors']) {
  return {
    minHeight: LAYOUT.controlHeight,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  };
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
