import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, type FieldProps, getInputBoxStyle } from './Field';
import { LAYOUT, SPACE, TYPOGRAPHY } from '../constants/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export interface TextFieldProps extends TextInputProps, FieldProps {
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
  const { isDark, colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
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
            error !== undefined && styles.invalid,
            style,
          ]}
          {...props}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  inputFrame: { justifyContent: 'center' },
  input: {
    ...getInputBoxStyle(colors),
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
