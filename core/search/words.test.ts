import fc from 'fast-check';
import { expect, it } from 'vitest';

import { listIndexedTerms, listSearchTerms } from './words';
import { LIMITS } from '../limits';

function isMatch(title: string, query: string): boolean {
  const terms = listSearchTerms(query);
  return terms.length > 0 && terms.every((term) => listIndexedTerms(title).includes(term));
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
  ['INV-0042', '42'],
  ['INV-0042', 'inv-00'],
  ['INV-0042', 'inv42'],
  ['INV-42', 'INV-0042'],
  ['Order 20260042', '0042'],
  ['Tax ID 77-07-083893', '7707083893'],
  ['Счёт 77', '№77'],
  ['Invoice 77', 'No. 77'],
  ['Счёт №77', 'no 77'],
  ['Счёт №А-77', 'А-77'],
  ['Договор 12/2026-\u0410', '12/2026-A'],
  ['Contract 12/2026-A', '12/2026-\u0410'],
  ['Łódź', 'lodz'],
  ['Lodz', 'Łódź'],
  ['Ørsted', 'orsted'],
  ['Mærsk', 'maersk'],
  ['Hợp đồng', 'hop dong'],
  ["O'Brien", 'obrien'],
  ['OʼBrien', 'o’brien'],
  ['OBrien', "O'Brien"],
  ['J.P. Morgan', 'JP Morgan'],
  ['J. P. Morgan', 'jpmorgan'],
  ['JPMorgan', 'J.P. Morgan'],
  ['Coca-Cola', 'cocacola'],
  ['CocaCola', 'coca-cola'],
  ['ThyssenKrupp', 'krupp'],
  ['Газпромбанк', 'промбанк'],
])('"%s" is found by "%s"', (title, query) => {
  expect(isMatch(title, query)).toBe(true);
});

it.each([
  ['Supply contract', 'act'],
  ['Счёт-фактура', 'акт'],
  ['Form for entry', 'rent'],
  ['Invoice 4/2026', '42'],
  ['INV-0142', '42'],
  ['INV-0010', 'INV-0001'],
  ['Supply contract', 'supply lease'],
  ['Мой договор', 'мои'],
  ['供货合同', '同合'],
])('"%s" is not found by "%s"', (title, query) => {
  expect(isMatch(title, query)).toBe(false);
});

it('finds a title at every keystroke of typing it', () => {
  const title = 'Счёт №0042/2026-А, J.P. Morgan & O’Brien No. 7 供货合同';
  const typedTexts = [...title].map((_, index) => title.slice(0, index + 1));
  expect(typedTexts.filter((typedText) => !isMatch(title, typedText))).toEqual([]);
});

it('finds any title by the title itself', () => {
  const unit = fc.constantFrom(...'nNoOrjP.- №°/0014аАйёßłİ合同。ー़क');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (title) => {
      expect(listIndexedTerms(title)).toEqual(expect.arrayContaining(listSearchTerms(title)));
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  ['ligatures that expand', 'ﬃﬄ㎉㏒㎭㏖ⅷ'],
  ['letters of four bytes', '𐐨𐐩𐐪𐐫𐐬𐐭𐐮'],
])("keeps the longest text of %s within Firestore's limits on a record", (_, alphabet) => {
  const characters = fc.sample(fc.constantFrom(...alphabet), {
    seed: 1,
    numRuns: 2 * LIMITS.titleLength,
  });
  const terms = listIndexedTerms(characters.join(''));

  expect(2 * terms.length).toBeLessThan(40_000);
  expect(new TextEncoder().encode(terms.join('  ')).length).toBeLessThan(1024 * 1024);
});
