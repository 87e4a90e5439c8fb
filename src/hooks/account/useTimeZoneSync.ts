import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { updateRecord } from '../../services/recordService';
import { useIsOffline } from '../../stores/networkStore';
import { useAction } from '../useAction';
import { useSession } from '../useSession';

/** Stores the device's time zone, in which mail states its times. After a failure, the next launch retries. */
export function useTimeZoneSync(): void {
  const { user } = useSession();
  const [{ timeZone }] = useCalendars();
  const isOffline = useIsOffline();
  const update = useAction(() => updateRecord(`users/${user.id}`, { timeZone }));
  // The stored zone is no dependency, or two open devices in different zones would overwrite each other without end.
  const saveIfDifferent = useEffectEvent((deviceZone: string) => {
    if (deviceZone !== user.timeZone) update.run();
  });

  useEffect(() => {
    if (timeZone && !isOffline) saveIfDifferent(timeZone);
  }, [timeZone, isOffline]);
}
