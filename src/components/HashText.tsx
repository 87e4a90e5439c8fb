import { Platform, StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** A whole hash or fingerprint in groups of eight digits, so that people can compare it and it can wrap. */
export function HashText({ hash }: { hash: string }) {
  return (
    <AppText variant="caption" selectable style={styles.hash}>
      {hash.match(/.{1,8}/g)?.join(' ')}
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
