/** Values that must never reach a crash report or a log. */
export const SENSITIVE_VALUES = {
  title: 'Merger with Northwind',
  content: 'The purchase price is 4 200 000',
  email: 'dana.ek@example.com',
  fileUrl: 'http://127.0.0.1/files/eyJyb3V0ZU5hbWUi/c2lnbmF0dXJl',
  accountNumber: '40702810938000000001',
};

export function findSensitiveValues(text: string): string[] {
  return Object.values(SENSITIVE_VALUES).filter((value) => text.includes(value));
}
