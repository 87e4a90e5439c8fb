import { DEMO_USERS } from '../demoUsers';
import { COMPANIES } from './companies';
import { formatMoney, LAST_QUARTER_NAME, sumAmounts } from './formats';
import { PageWriter } from './PageWriter';

const CARGO: [cargoClass: string, tonnes: number, rate: number][] = [
  ['B1  Containers, landed', 3120, 0.84],
  ['B2  Containers, shipped', 2685, 0.62],
  ['B3  Timber and board', 940, 0.48],
  ['B4  Machinery and vehicles', 210, 1.35],
  ['B5  Other general cargo', 475, 0.7],
];

export async function createDuesReturnPdf(): Promise<Uint8Array> {
  const { authority, harbourline } = COMPANIES;
  const { accountant, financeDirector } = DEMO_USERS;
  const writer = await PageWriter.create(
    authority,
    'Harbour dues return',
    'Form HD-4, for registered cargo operators',
  );

  writer.writeSection('Part A.  The operator');
  writer.writeFields({ 'A1  Legal name': harbourline.name, 'A2  Operator number': 'PA-004417' });
  writer.writeFields({
    'A3  Registered address': harbourline.address,
    'A4  Period': LAST_QUARTER_NAME,
  });
  writer.writeFields({ 'A5  Prepared by': accountant.fullName, 'A6  Berth': 'Pier 4' });
  writer.writeSection('Part B.  Cargo handled');
  writer.writeTable(
    ['Class of cargo', 'Tonnes', 'Per tonne', 'Dues'],
    CARGO.map(([cargoClass, tonnes, rate]) => [
      cargoClass,
      tonnes.toLocaleString('en'),
      formatMoney(rate),
      formatMoney(tonnes * rate),
    ]),
    [
      'B6  Total dues payable',
      formatMoney(sumAmounts(CARGO.map(([, tonnes, rate]) => tonnes * rate))),
    ],
  );

  writer.startPage();
  writer.writeSection(
    'Part C.  Declaration',
    'I declare that this return is complete and agrees with the operator’s manifests, which will be kept for inspection for six years.',
  );
  writer.writeFields({
    'C1  Name': financeDirector.fullName,
    'C2  Position': financeDirector.position,
  });
  writer.writeSection(
    'Notes',
    'File this return, and pay the dues, within one month of the end of the period. A return is needed even if no cargo was handled.',
    'State gross weights, rounded to the nearest tonne. Leave out empty containers and ships’ stores.',
  );
  return writer.save();
}
