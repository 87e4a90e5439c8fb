import type { Device } from '../device';

const DIALOG_SELECTOR = '[role="dialog"]';

export function createFocusCapture(): Device['captureFocus'] {
  // Tracked all the time, because a dialog's `autoFocus` field takes the focus before `captureFocus` runs.
  let openingControl: HTMLElement | undefined;
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLElement && !target.closest(DIALOG_SELECTOR)) openingControl = target;
  });

  return function captureFocus(heading, onDismiss) {
    const element = heading as unknown as HTMLElement;
    if (!element.closest(DIALOG_SELECTOR)?.contains(document.activeElement)) {
      element.tabIndex = -1;
      element.style.outline = 'none';
      element.focus({ preventScroll: true });
    }

    // react-native-web stops the propagation of a text field's `keydown`.
    const dismissOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && onDismiss();
    document.addEventListener('keyup', dismissOnEscape);
    return () => {
      document.removeEventListener('keyup', dismissOnEscape);
      openingControl?.focus({ preventScroll: true });
    };
  };
}
