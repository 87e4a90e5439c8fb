import type { DemoDocument } from './demoDocument';
import { COMPANIES } from './pdf/companies';
import { createContractPdf } from './pdf/contractPdf';
import {
  CONFIDENTIALITY_AGREEMENT,
  createFreightAgreement,
  LEASE,
  MAINTENANCE_AGREEMENT,
  SUPPLY_AGREEMENT,
} from './pdf/contractTexts';

/** Below each party's name, in a contract whose schedule has three rows. */
const COUNTERPARTY_BOX = { page: 3, x: 0.115, y: 0.415, width: 0.36, height: 0.09 };
const HARBOURLINE_BOX = { ...COUNTERPARTY_BOX, x: 0.515 };

export const CONTRACT_DOCUMENTS: DemoDocument[] = [
  {
    title: 'Warehouse lease, Pier 4',
    kind: 'contract',
    counterparty: COMPANIES.landlord.name,
    folder: 'Property and equipment',
    route: [
      { accountant: 'coordinator' },
      { financeDirector: 'signer', managingDirector: 'signer' },
    ],
    placements: {
      managingDirector: HARBOURLINE_BOX,
      financeDirector: { ...HARBOURLINE_BOX, y: 0.52 },
    },
    events: [
      {
        hoursAgo: 458.3,
        by: 'lawyer',
        action: 'upload',
        createPdf: () => createContractPdf(LEASE),
      },
      { hoursAgo: 458.2, by: 'lawyer', action: 'send' },
      {
        hoursAgo: 456.6,
        by: 'accountant',
        action: 'approve',
        comment: 'The rent is within the budget.',
      },
      { hoursAgo: 434.4, by: 'financeDirector', action: 'sign' },
      { hoursAgo: 431.8, by: 'managingDirector', action: 'sign' },
      { hoursAgo: 431.7, by: 'lawyer', action: 'complete' },
    ],
  },
  {
    title: 'Crane maintenance agreement',
    kind: 'contract',
    counterparty: COMPANIES.engineer.name,
    folder: 'Property and equipment',
    route: [{ lawyer: 'coordinator' }, { managingDirector: 'signer' }],
    events: [
      {
        hoursAgo: 50.5,
        by: 'accountant',
        action: 'upload',
        createPdf: () => createContractPdf(MAINTENANCE_AGREEMENT),
      },
      { hoursAgo: 50.4, by: 'accountant', action: 'send' },
      {
        hoursAgo: 22.7,
        by: 'lawyer',
        action: 'return',
        comment: 'Clause 4 renews for three years unless we cancel. Ask them for one year.',
      },
    ],
  },
  {
    title: 'Freight services agreement',
    kind: 'contract',
    counterparty: COMPANIES.carrier.name,
    folder: 'Carriers',
    route: [{ lawyer: 'coordinator' }, { financeDirector: 'signer', managingDirector: 'signer' }],
    deadlineInDays: 3,
    events: [
      {
        hoursAgo: 122.2,
        by: 'accountant',
        action: 'upload',
        createPdf: () => createContractPdf(createFreightAgreement({ paymentDays: 14 })),
      },
      { hoursAgo: 122.1, by: 'accountant', action: 'send' },
      {
        hoursAgo: 98.4,
        by: 'lawyer',
        action: 'return',
        comment: 'Clause 3 gives us 14 days to pay. We agreed on 30.',
      },
      {
        hoursAgo: 26.9,
        by: 'accountant',
        action: 'upload',
        createPdf: () => createContractPdf(createFreightAgreement({ paymentDays: 30 })),
      },
      { hoursAgo: 26.8, by: 'accountant', action: 'send' },
      {
        hoursAgo: 26.7,
        by: 'accountant',
        action: 'comment',
        page: 1,
        text: 'Nordvik accepted 30 days. Nothing else has changed.',
      },
      { hoursAgo: 3.6, by: 'lawyer', action: 'approve' },
      {
        hoursAgo: 2.4,
        by: 'financeDirector',
        action: 'comment',
        page: 3,
        text: 'Do these rates include the fuel surcharge?',
      },
      {
        hoursAgo: 1.9,
        by: 'accountant',
        action: 'comment',
        page: 1,
        text: 'They do, and clause 2 fixes them for twelve months.',
      },
    ],
  },
  {
    title: 'Mutual confidentiality agreement',
    kind: 'contract',
    counterparty: COMPANIES.consultant.name,
    folder: 'Contracts',
    route: [{ lawyer: 'coordinator', accountant: 'observer' }, { managingDirector: 'signer' }],
    isConfidential: true,
    deadlineInDays: 2,
    events: [
      {
        hoursAgo: 4.3,
        by: 'managingDirector',
        action: 'upload',
        createPdf: () => createContractPdf(CONFIDENTIALITY_AGREEMENT),
      },
      { hoursAgo: 4.2, by: 'managingDirector', action: 'send' },
      { hoursAgo: 4.1, by: 'managingDirector', action: 'share', with: 'financeDirector' },
    ],
  },
  {
    title: 'Packaging supply agreement',
    kind: 'contract',
    counterparty: COMPANIES.packager.name,
    folder: 'Contracts',
    route: [{ lawyer: 'coordinator' }, { managingDirector: 'signer' }, { guest: 'signer' }],
    placements: { managingDirector: HARBOURLINE_BOX, guest: COUNTERPARTY_BOX },
    message: 'These are the terms that we agreed on the phone. Please sign this week.',
    deadlineInDays: 5,
    events: [
      {
        hoursAgo: 30.2,
        by: 'accountant',
        action: 'upload',
        createPdf: () => createContractPdf(SUPPLY_AGREEMENT),
      },
      { hoursAgo: 30.1, by: 'accountant', action: 'send' },
      {
        hoursAgo: 27.5,
        by: 'lawyer',
        action: 'approve',
        comment: 'Their pallets cost 4% more than the other offer, but delivery is included.',
      },
      { hoursAgo: 5.2, by: 'managingDirector', action: 'sign' },
    ],
  },
];
