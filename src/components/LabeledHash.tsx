import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { HashText } from './HashText';
import { SPACE } from '../constants/theme';

export function LabeledHash({ label, hash }: { label: string; hash: string }) {
  return (
    <View style={styles.field}>
      <AppText variant="badge" isSecondary>
        {label}
      </AppText>
      <HashText hash={hash} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
