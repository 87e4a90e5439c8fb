import { COMPANIES } from './companies';
import type { Contract } from './contractPdf';

export const LEASE: Contract = {
  title: 'Warehouse lease',
  reference: 'SQ/P4/017',
  counterparty: COMPANIES.landlord,
  clauses: {
    Premises:
      'Stonequay lets to Harbourline the warehouse, office and yard at Pier 4 that the schedule describes, with the right to use the quay road and both loading docks at all hours.',
    Term: 'The lease runs for five years from the start date. Harbourline may end it on the third anniversary by giving six months’ written notice.',
    'Rent and deposit':
      'Harbourline pays the rent in the schedule monthly in advance, with a service charge of €860.00. It lodges three months’ rent as a deposit, which is returned within thirty days of the end of the lease.',
    Repairs:
      'Stonequay keeps the roof, the structure and the sprinklers in good order, and insures the building. Harbourline keeps the interior as it found it, fair wear excepted, and insures its own goods.',
  },
  schedule: {
    heading: 'premises and monthly rent',
    header: ['Part', 'Area, m²', 'Per m²', 'Rent'],
    rows: [
      ['Warehouse floor', '2,400', '€5.50', '€13,200.00'],
      ['Office', '180', '€9.00', '€1,620.00'],
      ['Yard', '900', '€1.20', '€1,080.00'],
    ],
  },
};

export const MAINTENANCE_AGREEMENT: Contract = {
  title: 'Crane maintenance agreement',
  reference: 'BE/M/0342',
  counterparty: COMPANIES.engineer,
  clauses: {
    Services:
      'Brandt inspects, services and load-tests the equipment in the schedule as its makers advise, and gives Harbourline a written report within five working days of each visit.',
    Breakdowns:
      'An engineer attends within four hours of a call on a working day, and within twelve hours at other times. Parts are charged at cost, and carry a warranty of twelve months.',
    Fees: 'Harbourline pays the yearly fees in the schedule in four equal instalments, each within thirty days of its invoice. The fees cover labour, travel and lubricants.',
    Renewal:
      'This agreement runs for one year from the start date. It then renews for three years at a time, unless either party cancels it ninety days beforehand.',
  },
  schedule: {
    heading: 'equipment and yearly fees',
    header: ['Equipment', 'Safe load', 'Visits', 'Fee'],
    rows: [
      ['Gantry crane 1', '32 t', '4', '€6,400.00'],
      ['Gantry crane 2', '32 t', '4', '€6,400.00'],
      ['Jib crane, loading dock', '5 t', '2', '€1,450.00'],
    ],
  },
};

export const CONFIDENTIALITY_AGREEMENT: Contract = {
  title: 'Mutual confidentiality agreement',
  reference: 'AF/C/0096',
  counterparty: COMPANIES.consultant,
  clauses: {
    Purpose:
      'The parties will exchange information in order to study a cold store at Pier 4. Each may use what it receives for that purpose and no other.',
    'Duty of confidence':
      'Each party guards the other’s information as carefully as its own, and shows it only to staff and advisers who need it and are bound by a like duty.',
    Exceptions:
      'The duty does not cover information that is already public, that the receiver had or developed independently, or that the law requires it to disclose.',
    'Return of information':
      'Within ten days of a request, each party returns or destroys the other’s information. The duty of confidence lasts for the periods in the schedule.',
  },
  schedule: {
    heading: 'information to be exchanged',
    header: ['Information', 'From', 'Protected for'],
    rows: [
      ['Cargo volumes and customer list', 'Harbourline', '5 years'],
      ['Site drawings and energy use', 'Harbourline', '3 years'],
      ['Cost model and market study', 'Alder & Finch', '3 years'],
    ],
  },
};

export const SUPPLY_AGREEMENT: Contract = {
  title: 'Packaging supply agreement',
  reference: 'KP/S/0581',
  counterparty: COMPANIES.packager,
  clauses: {
    Supply:
      'Kestrel delivers the goods in the schedule to Pier 4 within five working days of each order, and keeps one month of Harbourline’s usual needs in stock.',
    Prices:
      'The prices in the schedule include delivery and are fixed for twelve months. Harbourline pays within thirty days of each monthly invoice.',
    Quality:
      'Pallets are heat-treated and stamped for export. Kestrel replaces faulty goods at its own cost within three working days of being told.',
    Term: 'This agreement runs for one year from the start date. Either party may end it sooner by giving sixty days’ written notice.',
  },
  schedule: {
    heading: 'goods and prices',
    header: ['Goods', 'Unit', 'Monthly', 'Price'],
    rows: [
      ['Export pallet', 'each', '400', '€11.40'],
      ['Stretch film', 'roll', '120', '€8.90'],
      ['Corner board', 'pack of 50', '30', '€21.00'],
    ],
  },
};

export function createFreightAgreement({ paymentDays }: { paymentDays: number }): Contract {
  return {
    title: 'Freight services agreement',
    reference: 'NL/F/2218',
    counterparty: COMPANIES.carrier,
    clauses: {
      Carriage:
        'Nordvik carries Harbourline’s containers on the routes in the schedule, and holds space for twelve of them on each weekly sailing until three days before departure.',
      Rates:
        'The rates in the schedule include the fuel surcharge and are fixed for twelve months from the start date. Terminal handling is charged at €145.00 a container.',
      Payment: `Nordvik invoices after each sailing. Harbourline pays within ${paymentDays} days of receiving a correct invoice, and may hold back only the part that it disputes in writing.`,
      'Care of cargo':
        'Nordvik is responsible for the cargo from the gate of the loading terminal to the gate of the discharging terminal, and reports any damage, or a delay of more than a day, as soon as it knows of it.',
    },
    schedule: {
      heading: 'routes and rates per container',
      header: ['From Port Ansley to', 'Transit', '20 ft', '40 ft'],
      rows: [
        ['Bergen', '2 days', '€690.00', '€1,040.00'],
        ['Gdynia', '4 days', '€780.00', '€1,180.00'],
        ['Gothenburg', '3 days', '€720.00', '€1,090.00'],
        ['Riga', '5 days', '€860.00', '€1,310.00'],
        ['Rotterdam', '1 day', '€480.00', '€740.00'],
      ],
    },
  };
}
