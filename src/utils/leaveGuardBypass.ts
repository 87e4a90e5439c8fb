let isBypassed = false;

/** Screens that `navigate` removes ask no question: they still hold the input that was just saved. */
export function bypassLeaveGuards(navigate: () => void): void {
  isBypassed = true;
  try {
    navigate();
  } finally {
    isBypassed = false;
  }
}

export function areLeaveGuardsBypassed(): boolean {
  return isBypassed;
}
