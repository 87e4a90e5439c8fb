import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { RootParams } from '../../navigation/types';
import type { ScanPage } from '../../stores/scanPage';
import { createScanStore, type Scan } from '../../stores/scanStore';
import { useAppParts } from '../useAppParts';
import { useMembership } from '../useSession';

/** The scan of one Scanner screen. A phone keeps it on disk until `endScan`, which follows an upload or a discard. */
export function useScan({ scanId, ...target }: NonNullable<RootParams['Scanner']>): {
  scan: Scan;
  endScan: () => void;
} {
  const { device, crashReporter } = useAppParts();
  const { scanTools, scanStorage } = device;
  const { userId, workspaceId } = useMembership();
  const [initialScan] = useState(
    () =>
      scanStorage?.listScans().find((scan) => scan.id === scanId && scan.userId === userId) ?? {
        id: randomUUID(),
        userId,
        workspaceId,
        target,
        pages: [],
      },
  );
  const [store] = useState(() =>
    createScanStore(scanTools, (error) => crashReporter.reportError(error), initialScan.pages),
  );
  const hasEndedRef = useRef(false);

  const storePages = useEffectEvent((pages: ScanPage[]) => {
    if (hasEndedRef.current) return;
    const sources = pages.map(({ sourceUri, edits }) => ({ sourceUri, edits }));
    try {
      if (sources.length === 0) scanStorage?.deleteScan(initialScan.id);
      else scanStorage?.saveScan({ ...initialScan, pages: sources });
    } catch (error) {
      // On a full disk the scan goes on in memory.
      crashReporter.reportError(error);
    }
  });
  useEffect(() => store.subscribe(({ pages }) => storePages(pages)), [store]);

  // Android also unmounts the app when it is swiped away, and the photos must outlive that.
  const releasePages = useEffectEvent(() => {
    if (hasEndedRef.current || !scanStorage) store.getState().deleteAllPages();
  });
  useEffect(() => () => releasePages(), []);

  function endScan(): void {
    hasEndedRef.current = true;
    scanStorage?.deleteScan(initialScan.id);
  }

  return { scan: useStore(store), endScan };
}
