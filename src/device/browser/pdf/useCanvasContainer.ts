import { useEffect, useState } from 'react';

import { releaseCanvases } from './drawPage';

/** An element for `drawPage`, and the ref callback that sets it. Its canvas is released at unmount. */
export function useCanvasContainer() {
  const [container, setContainer] = useState<HTMLElement | null>(null);
  useEffect(() => () => releaseCanvases(container), [container]);
  return [container, setContainer] as const;
}
