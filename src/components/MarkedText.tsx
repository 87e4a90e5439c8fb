import { Text } from 'react-native';

import { AppText } from './AppText';
import type { TextSegment } from '../../core/fileText/types';
import { createStylesHook } from '../hooks/useTheme';

/** An excerpt of a document. Each mark has a line or a weight as well as a colour. */
export function MarkedText({
  segments,
  numberOfLines,
}: {
  segments: TextSegment[];
  numberOfLines?: number;
}) {
  const styles = useStyles();
  return (
    <AppText variant="small" numberOfLines={numberOfLines}>
      {segments.map(({ type, text }, index) => (
        <Text key={index} style={type !== 'context' && styles[type]}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  match: { color: tones.warning.text, backgroundColor: tones.warning.fill, fontWeight: '700' },
  removed: {
    color: tones.danger.text,
    backgroundColor: tones.danger.fill,
    textDecorationLine: 'line-through',
  },
  added: {
    color: tones.success.text,
    backgroundColor: tones.success.fill,
    fontWeight: '600',
    textDecorationLine: 'underline',
  },
}));
