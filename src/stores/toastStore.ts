import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastState {
  message: string | null;
  action?: ToastAction;
  /** Differs for each toast, so that one with the same message gets its whole duration. */
  serialNumber: number;
  /** The window position of the top edge of each visible `ToastAnchor`, by its id. */
  anchorTops: Record<string, number>;
}

export const useToastStore = create<ToastState>(() => ({
  message: null,
  serialNumber: 0,
  anchorTops: {},
}));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState(({ serialNumber }) => ({
    message,
    action,
    serialNumber: serialNumber + 1,
  }));
}

export function hideToast(): void {
  useToastStore.setState({ message: null, action: undefined });
}

/** Hides the toast that offers `action`, if it is still visible. */
export function withdrawToastAction(action: ToastAction): void {
  if (useToastStore.getState().action === action) hideToast();
}

export function setToastAnchor(id: string, top: number | null): void {
  useToastStore.setState(({ anchorTops: { [id]: _previous, ...others } }) => ({
    anchorTops: top === null ? others : { ...others, [id]: top },
  }));
}
