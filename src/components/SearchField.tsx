import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { LIMITS } from '../../core/limits';
import { LAYOUT } from '../constants/theme';

interface SearchFieldProps {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = value !== '' && (
    <IconButton
      icon="close-circle"
      label={t('search.clearText')}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <View style={styles.frame}>
      <TextField
        label={label}
        placeholder={label}
        isLabelHidden
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.titleLength}
        value={value}
        onChangeText={onChangeText}
        trailing={clearButton}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: LAYOUT.touchTarget },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
});
