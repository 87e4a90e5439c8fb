import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { AppLockGate } from './AppLockGate';
import { SheetHost } from './sheet/SheetHost';
import { TapShield } from './TapShield';
import { Toast } from './Toast';

/** The layers above the screens, from the lowest: sheets, Paper's menus, the toast, the app lock, the tap shield. */
export function Overlays({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <AppLockGate>
        <Portal.Host>
          <SheetHost>{children}</SheetHost>
        </Portal.Host>
        <Toast />
      </AppLockGate>
      <TapShield />
    </GestureHandlerRootView>
  );
}
