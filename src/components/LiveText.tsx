import { type ComponentProps, useState } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** Text whose changes screen readers speak. On a phone, `aria-live` has no effect on a `Text`. */
export function LiveText(props: ComponentProps<typeof AppText> & { children: string }) {
  const [initialText] = useState(props.children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && props.children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? props.children : null);
  return <AppText aria-live="polite" {...props} />;
}
