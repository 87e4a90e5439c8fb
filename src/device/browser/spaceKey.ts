const SPACE_KEY_ROLES = ['checkbox', 'menuitem', 'radio', 'switch', 'tab'];

/** react-native-web lets Space press only a control whose role is "button". */
export function pressControlOnSpace(event: KeyboardEvent): void {
  const { key, target, repeat } = event;
  if (key !== ' ' || !(target instanceof HTMLElement)) return;
  if (!SPACE_KEY_ROLES.includes(target.getAttribute('role') ?? '')) return;
  event.preventDefault();
  if (!repeat) target.click();
}
