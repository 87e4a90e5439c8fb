import { expect, it } from 'vitest';

import { listPrefixes, listSearchTerms } from './words';

function isMatch(title: string, query: string): boolean {
  const terms = listSearchTerms(query);
  return terms.length > 0 && terms.every((term) => listPrefixes(title).includes(term));
}

it.each([
  ['Supply contract', 'contr'],
  ['Supply contract', 'CONTRACT  sup'],
  ['Счёт на оплату', 'СЧЕТ'],
  ['Отчет за год', 'отчё'],
  ['Акт сверки №7', '7'],
  ['Invoice INV2041', '2041'],
  ['Invoice INV-2041/A', 'inv204'],
  ['Dvořák & Söhne', 'dvorak sohne'],
  ['Hauptstraße 5', 'HAUPTSTRASSE'],
  ['İzmir Işık', 'izmir isik'],
  ['Σύμβαση έργου', 'ΣΥΜΒΑΣ'],
  ['عقد توريد', 'تور'],
  ['आपूर्ति अनुबंध', 'अनु'],
  ['공급 계약서', '계약'],
  ['2027年供货合同', '合同'],
  ['ABC供货合同', '供货合'],
  ['สัญญาเช่า', 'เช่า'],
  ['Recon\u00ADciliation', 'reconcil'],
  ['Rindfleischetikettierungsüberwachung', 'rindfleischetikettierungsüberwachung'],
])('"%s" is found by "%s"', (title, query) => {
  expect(isMatch(title, query)).toBe(true);
});

it.each([
  ['Supply contract', 'tract'],
  ['Supply contract', 'supply lease'],
  ['Мой договор', 'мои'],
  ['供货合同', '同合'],
])('"%s" is not found by "%s"', (title, query) => {
  expect(isMatch(title, query)).toBe(false);
});
