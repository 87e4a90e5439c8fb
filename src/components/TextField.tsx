import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { LAYOUT, RADIUS, SPACE, TYPOGRAPHY } from '../constants/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where a placeholder says the same. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** An icon button inside the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </AppText>
      )}
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            Boolean(trailing) && styles.withTrailing,
            isFocused && styles.focused,
            hasError && styles.invalid,
            style,
          ]}
          {...props}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasError && <FieldError message={error} />}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" isSecondary>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACE.sm },
  inputFrame: { justifyContent: 'center' },
  input: {
    minHeight: LAYOUT.controlHeight,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 160, textAlignVertical: 'top' },
  withTrailing: { paddingRight: LAYOUT.touchTarget + SPACE.sm },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  trailing: { position: 'absolute', right: SPACE.xs },
}));
