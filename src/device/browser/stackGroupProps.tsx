import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Device } from '../device';

function StackScreenContent({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}

/**
 * Keeps a covered screen laid out, as a phone does. By default it gets `display: none`, under which
 * FlashList measures every row as 0 high. That resets the scroll position and loads every page. It
 * can also round the running average of row heights to just below 0, after which no row is drawn.
 */
export const stackGroupProps: Device['stackGroupProps'] = {
  screenOptions: { presentation: 'transparentModal' },
  screenLayout: ({ children }) => <StackScreenContent>{children}</StackScreenContent>,
};
