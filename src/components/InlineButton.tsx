import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { SPACE } from '../constants/theme';

/** A minor action that stands under a text or a field. */
export function InlineButton(props: { label: string; onPress: () => void }) {
  return <Button {...props} variant="text" isCompact style={styles.button} />;
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginLeft: -SPACE.md } });
