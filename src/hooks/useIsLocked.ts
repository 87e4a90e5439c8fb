import { createContext, use } from 'react';

/** True in the content of a sheet or screen whose work is running. */
export const IsLockedContext = createContext(false);

/** A locked field is read-only, because the request in flight would not carry its edit. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
