import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { Field, type FieldProps } from './Field';
import { LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { useIsLocked } from '../hooks/useIsLocked';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export interface TextFieldProps
  extends Omit<TextInputProps, 'cursorColor' | 'selectionColor'>, FieldProps {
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
  readOnly,
  ...props
}: TextFieldProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const isLocked = useIsLocked();

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View style={styles.inputFrame}>
        <PaperTextInput
          mode="outlined"
          dense
          aria-label={label}
          error={error !== undefined}
          readOnly={isLocked || readOnly}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          outlineStyle={styles.outline}
          // Flattened, so that its paddings also override Paper's inline ones in a browser.
          contentStyle={StyleSheet.flatten([
            styles.input,
            props.multiline && styles.multiline,
            Boolean(trailing) && styles.withTrailing,
            style,
          ])}
          {...props}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  inputFrame: { justifyContent: 'center' },
  outline: { borderRadius: RADIUS.md, borderWidth: 1.5, backgroundColor: colors.surfaceVariant },
  // Paper's fixed height would cut enlarged text.
  input: {
    height: 'auto',
    minHeight: LAYOUT.controlHeight,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
  },
  multiline: { maxHeight: 160 },
  withTrailing: { paddingRight: LAYOUT.touchTarget + SPACE.sm },
  trailing: { position: 'absolute', right: SPACE.xs },
}));
