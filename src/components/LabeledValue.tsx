import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.field}>
      <AppText variant="caption" isSecondary>
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '100%' } });
