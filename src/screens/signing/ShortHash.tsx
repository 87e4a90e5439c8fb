import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LabeledHash } from '../../components/LabeledHash';
import { Touchable } from '../../components/Touchable';
import { LAYOUT, RADIUS } from '../../constants/theme';

const SHORT_DIGIT_COUNT = 7;

/** The start of a file's hash, and all of it after a press. */
export function ShortHash({ hash }: { hash: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.button}
    >
      <LabeledHash
        label={t(isExpanded ? 'document.fileHash' : 'signing.batch.hash')}
        hash={isExpanded ? hash : `${hash.slice(0, SHORT_DIGIT_COUNT)}…`}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: LAYOUT.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.xs,
  },
});
