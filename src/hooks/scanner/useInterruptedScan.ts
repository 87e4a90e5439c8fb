import { useState } from 'react';

import { useDevice } from '../useAppParts';
import { useMembership } from '../useSession';

/** A scan that this user left unfinished in this workspace, before the app was last closed. */
export function useInterruptedScan() {
  const { scanStorage, scanTools } = useDevice();
  const { userId, workspaceId } = useMembership();
  // Read once, because a scan that is stored later belongs to an open scanner.
  const [storedScans, setStoredScans] = useState(() => scanStorage?.listScans() ?? []);
  const scan = storedScans.find(
    (stored) => stored.userId === userId && stored.workspaceId === workspaceId,
  );
  if (!scan) return null;

  const dismissScan = () => setStoredScans(storedScans.filter((stored) => stored !== scan));
  const discardScan = () => {
    scanStorage?.deleteScan(scan.id);
    for (const { sourceUri } of scan.pages) scanTools.deleteImage(sourceUri);
    dismissScan();
  };
  return { scan, dismissScan, discardScan };
}
