import type { DemoDocument, DemoEvent } from './demoDocument';
import { COMPANIES } from './pdf/companies';
import { createDuesReturnPdf } from './pdf/duesReturnPdf';
import { createInvoicePdf, type Invoice } from './pdf/invoicePdf';
import { createReconciliationPdf } from './pdf/reconciliationPdf';

/** An invoice on the usual route: the accountant sends it, and the finance director approves it within the hour. */
function createApprovedInvoice(
  hoursAgo: number,
  invoice: Invoice,
  ...laterEvents: DemoEvent[]
): DemoDocument {
  return {
    title: `Invoice ${invoice.number}, ${invoice.subject}`,
    kind: 'invoice',
    counterparty: invoice.supplier.name,
    folder: 'Supplier invoices',
    route: [{ financeDirector: 'coordinator' }, { managingDirector: 'signer' }],
    events: [
      { hoursAgo, by: 'accountant', action: 'upload', createPdf: () => createInvoicePdf(invoice) },
      { hoursAgo, by: 'accountant', action: 'send' },
      { hoursAgo: hoursAgo - 0.7, by: 'financeDirector', action: 'approve' },
      ...laterEvents,
    ],
  };
}

export const FINANCE_DOCUMENTS: DemoDocument[] = [
  {
    title: 'Quarterly harbour dues return',
    kind: 'government',
    counterparty: COMPANIES.authority.name,
    folder: 'Port authority',
    route: [{ lawyer: 'coordinator' }, { financeDirector: 'signer' }],
    events: [
      { hoursAgo: 75.4, by: 'accountant', action: 'upload', createPdf: createDuesReturnPdf },
      { hoursAgo: 75.3, by: 'accountant', action: 'send' },
      { hoursAgo: 72.8, by: 'lawyer', action: 'approve' },
      { hoursAgo: 49.3, by: 'financeDirector', action: 'sign' },
      { hoursAgo: 49.2, by: 'accountant', action: 'complete' },
    ],
  },
  {
    title: 'Quarterly reconciliation with Nordvik Lines',
    kind: 'reconciliation',
    counterparty: COMPANIES.carrier.name,
    folder: 'Finance',
    // The coordinator after the signer keeps it in the signed status.
    route: [{ financeDirector: 'signer' }, { accountant: 'coordinator' }],
    deadlineInDays: 5,
    events: [
      {
        hoursAgo: 24.6,
        by: 'financeDirector',
        action: 'upload',
        createPdf: createReconciliationPdf,
      },
      { hoursAgo: 24.5, by: 'financeDirector', action: 'send' },
      { hoursAgo: 24.3, by: 'financeDirector', action: 'sign' },
    ],
  },
  createApprovedInvoice(
    218.4,
    {
      number: 'BE-0877',
      subject: 'crane repair',
      supplier: COMPANIES.engineer,
      lines: [
        ['Emergency call-out, gantry crane 2', 1, 420],
        ['Hoist brake assembly', 1, 1865],
        ['Engineer on site, per hour', 6, 95],
      ],
    },
    {
      hoursAgo: 193.5,
      by: 'managingDirector',
      action: 'decline',
      comment: 'This repair is under warranty. Ask them for a credit note.',
    },
  ),
  {
    ...createApprovedInvoice(
      146.1,
      {
        number: 'KP-2041',
        subject: 'pallets and wrap',
        supplier: COMPANIES.packager,
        lines: [
          ['Heat-treated pallet, 1200 × 800 mm', 400, 14.5],
          ['Stretch wrap, 500 mm, box of 6', 60, 48],
          ['Edge protectors, pack of 100', 25, 31.2],
          ['Polyester strapping, 1,000 m', 12, 64],
          ['Delivery to Pier 4', 2, 110],
        ],
      },
      { hoursAgo: 25.2, by: 'accountant', action: 'nudge' },
    ),
    deadlineInDays: -2,
  },
  {
    ...createApprovedInvoice(27.5, {
      number: 'NL-58213',
      subject: 'sea freight',
      supplier: COMPANIES.carrier,
      lines: [
        ['40 ft container, Port Ansley to Gdynia', 8, 1180],
        ['20 ft container, Port Ansley to Bergen', 5, 690],
        ['Terminal handling, per container', 13, 145],
        ['Bill of lading', 4, 45],
      ],
    }),
    deadlineInDays: 6,
  },
  {
    title: 'Invoice SQ-1190, warehouse rent',
    kind: 'invoice',
    counterparty: COMPANIES.landlord.name,
    folder: 'Supplier invoices',
    route: [],
    events: [
      {
        hoursAgo: 0.4,
        by: 'accountant',
        action: 'upload',
        createPdf: () =>
          createInvoicePdf({
            number: 'SQ-1190',
            subject: 'warehouse rent',
            supplier: COMPANIES.landlord,
            lines: [
              ['Warehouse floor, per square metre', 2400, 5.5],
              ['Office, per square metre', 180, 9],
              ['Yard, per square metre', 900, 1.2],
              ['Service charge', 1, 860],
            ],
          }),
      },
    ],
  },
];
