import { Platform, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { formatHash } from '../../core/hashing';

export function HashText({ hash }: { hash: string }) {
  return (
    <AppText variant="caption" selectable style={styles.hash}>
      {formatHash(hash)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // At normal text size, `maxWidth` wraps a SHA-256 into two equal lines.
  hash: {
    maxWidth: 280,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    lineHeight: 18,
  },
});
