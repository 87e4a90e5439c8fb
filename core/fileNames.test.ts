import { expect, it } from 'vitest';

import { toSafeFileName } from './fileNames';

it.each([
  ['Акт сверки №7.PDF', 'Акт сверки №7.pdf'],
  ['../../etc/passwd', '_._.._etc_passwd.pdf'],
  ['<b>"Terms"</b>', '_b__Terms___b_.pdf'],
  ['Invoice\r\nSet-Cookie: a', 'Invoice Set-Cookie_ a.pdf'],
  ['Invoice\u202Efdp.exe', 'Invoicefdp.exe.pdf'],
  ['page.html', 'page.html.pdf'],
  ['{{name}} $& $t(x)', '{{name}} $& $t(x).pdf'],
  ['.pdf', 'document.pdf'],
])('the name %j is saved as %j', (name, expected) => {
  expect(toSafeFileName(name, 'pdf')).toBe(expected);
});

it('a long name is cut at a character boundary, within 255 bytes', () => {
  expect(toSafeFileName('😀'.repeat(100), 'zip')).toBe(`${'😀'.repeat(60)}.zip`);
});
