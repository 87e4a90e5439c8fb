import { COMPANIES, type Company } from './companies';
import { formatDay, formatMoney, sumAmounts } from './formats';
import { PageWriter } from './PageWriter';

export interface Invoice {
  number: string;
  subject: string;
  supplier: Company;
  lines: [description: string, quantity: number, unitPrice: number][];
}

const VAT_PERCENT = 20;

export async function createInvoicePdf({
  number,
  subject,
  supplier,
  lines,
}: Invoice): Promise<Uint8Array> {
  const subtotal = sumAmounts(lines.map(([, quantity, unitPrice]) => quantity * unitPrice));
  const vat = (subtotal * VAT_PERCENT) / 100;
  const total = formatMoney(subtotal + vat);

  const writer = await PageWriter.create(supplier, `Invoice ${number}`, `For ${subject}`);
  writer.writeFields({
    'Billed to': `${COMPANIES.harbourline.name}, ${COMPANIES.harbourline.address}`,
  });
  writer.writeFields({ Issued: formatDay(-10), 'Payable by': formatDay(20), 'Amount due': total });
  writer.writeTable(
    ['Description', 'Quantity', 'Unit price', 'Amount'],
    [
      ...lines.map(([description, quantity, unitPrice]) => [
        description,
        String(quantity),
        formatMoney(unitPrice),
        formatMoney(quantity * unitPrice),
      ]),
      ['', 'Subtotal', formatMoney(subtotal)],
      ['', `VAT ${VAT_PERCENT}%`, formatMoney(vat)],
    ],
    ['Total due', total],
  );
  writer.writeSection(
    'How to pay',
    `Please pay by bank transfer to the account of ${supplier.name} that you hold on file, and quote ${number}. We never announce a change of account by e-mail.`,
  );

  writer.startPage();
  writer.writeSection(
    'Confirmation of supply',
    `${supplier.name} confirms that it has supplied the following, and that the customer raised no objection on receipt.`,
  );
  writer.writeTable(
    ['Description', 'Ordered', 'Supplied'],
    lines.map(([description, quantity]) => [description, String(quantity), String(quantity)]),
  );
  writer.writeSection(
    'Terms',
    'Payment is due thirty days after the date of issue. A late payment bears interest at four per cent a year above the base rate.',
    'Please raise any question about this invoice within fourteen days. Goods remain ours until they are paid for in full.',
  );
  return writer.save();
}
