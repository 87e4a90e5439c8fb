import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createScanStore, type Scan } from '../../stores/scanStore';
import { useAppParts } from '../useAppParts';

/** A scan that lives as long as its screen. Its photos are deleted when the screen closes. */
export function useScan(): Scan {
  const { device, crashReporter } = useAppParts();
  const [store] = useState(() =>
    createScanStore(device.scanTools, (error) => crashReporter.reportError(error)),
  );
  useEffect(() => () => store.getState().deleteAllPages(), [store]);
  return useStore(store);
}
