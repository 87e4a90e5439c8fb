import { COMPANIES } from './companies';
import { formatDay, formatMoney, LAST_QUARTER_NAME, LAST_QUARTER_START } from './formats';
import { PageWriter } from './PageWriter';

const OPENING_BALANCE = 12_480;
const WEEKLY_CHARGES = [
  14_226, 9_870, 16_542, 11_118, 13_764, 8_952, 17_310, 12_606, 15_048, 10_434, 13_290, 7_716,
];

export async function createReconciliationPdf(): Promise<Uint8Array> {
  const { harbourline, carrier } = COMPANIES;
  const rows = [['Opening balance', formatMoney(OPENING_BALANCE)]];
  let balance = OPENING_BALANCE;
  // Each week brings an invoice, and then the payment of the one before.
  for (const [week, charge] of WEEKLY_CHARGES.entries()) {
    rows.push(
      [
        `${formatDay(7 * week + 1, LAST_QUARTER_START)}, invoice NL-${57_410 + 61 * week}`,
        formatMoney(charge),
        '',
        formatMoney(balance + charge),
      ],
      [
        `${formatDay(7 * week + 4, LAST_QUARTER_START)}, bank transfer`,
        '',
        formatMoney(balance),
        formatMoney(charge),
      ],
    );
    balance = charge;
  }

  const writer = await PageWriter.create(
    harbourline,
    'Reconciliation statement',
    'Freight account 4410',
  );
  writer.writeFields({
    Counterparty: carrier.name,
    Period: LAST_QUARTER_NAME,
    'Closing balance': formatMoney(balance),
  });
  writer.writeTable(['Entry', 'Charged', 'Paid', 'Balance'], rows, [
    'Closing balance',
    formatMoney(balance),
  ]);
  writer.writeSection(
    'Confirmation',
    `Both parties have compared these entries with their own books and found no difference. At the end of the period ${harbourline.name} owes ${carrier.name} ${formatMoney(balance)}.`,
  );
  return writer.save();
}
