import { createContext, use } from 'react';

import type { Device } from '../device/device';
import type { AppParts } from '../types/appParts';

export const AppPartsContext = createContext<AppParts | null>(null);

export function useAppParts(): AppParts {
  const parts = use(AppPartsContext);
  if (!parts) throw new Error('useAppParts must be called below AppPartsContext');
  return parts;
}

export function useDevice(): Device {
  return useAppParts().device;
}
