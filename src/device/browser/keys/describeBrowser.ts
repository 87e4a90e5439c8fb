// The first match wins: Edge's user agent also names Chrome and Safari, and Android's names Linux.
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Opera: /OPR/,
  'Yandex Browser': /YaBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEM_PATTERNS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** A name such as "Firefox, Windows". Empty if `userAgent` names nothing known. */
export function describeBrowser(userAgent: string): string {
  return [BROWSER_PATTERNS, SYSTEM_PATTERNS]
    .map((patterns) => Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0])
    .filter(Boolean)
    .join(', ');
}
