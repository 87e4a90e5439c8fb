import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { useIsWide } from '../hooks/useLayout';

/** The main action in a screen's footer. It fills a phone's width, but not a wide window's. */
export function FooterButton(props: Omit<ComponentProps<typeof Button>, 'style'>) {
  const isWide = useIsWide();
  return <Button {...props} style={isWide && styles.wide} />;
}

const styles = StyleSheet.create({ wide: { minWidth: 240, alignSelf: 'flex-end' } });
