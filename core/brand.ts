/** The name and colours that the app, mail and certificates share. */
export const BRAND = {
  name: 'Quillane',
  primary: '#0B4D64',
  navy: '#002873',
  accent: '#F59E0B',
  tint: '#F1F5F9',
  outline: '#E2E8F0',
  text: '#0F172A',
  textSecondary: '#475569',
} as const;

/** The logo as SVG paths on a square of `size` units: a filled quill, and the stroke that it has drawn. */
export const LOGO = {
  size: 64,
  quillPath:
    'M57 5C38 6 21 17 18 38L9 55L12 56L22 42C31 42 39 39 44 33L37 32L48 27C53 21 56 13 57 5ZM45 16C37 23 30 30 24 38C28 29 36 21 45 16Z',
  strokePath: 'M20 55C26 49 29 50 31 53S37 57 42 53S49 51 54 53',
  strokeWidth: 3.5,
} as const;
