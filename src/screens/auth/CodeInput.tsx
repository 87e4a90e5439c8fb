import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { parseCodeInput, SIGN_IN } from '../../../core/signIn';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { RADIUS, SPACE, TYPOGRAPHY } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible text field over the digit boxes, so that paste, autofill and screen readers see one value. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN.codeLength - 1);

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN.codeLength }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < code.length && styles.filledBox,
                error !== undefined && styles.invalidBox,
                isFocused && index === activeIndex && styles.activeBox,
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.5}>
                {code.charAt(index)}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          autoFocus
          // On Android, `caretHidden` would also remove the Paste menu.
          selectionColor="transparent"
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={code}
          onChangeText={(text) => onChange(parseCodeInput(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  field: { gap: SPACE.sm },
  boxes: { flexDirection: 'row', gap: SPACE.sm },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  filledBox: { borderColor: tones.primary.fill, backgroundColor: tones.primary.fill },
  invalidBox: { borderColor: colors.danger },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    color: 'transparent',
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
