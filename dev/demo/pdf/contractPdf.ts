import { COMPANIES, type Company } from './companies';
import { formatDay } from './formats';
import { PageWriter } from './PageWriter';

export interface Contract {
  title: string;
  reference: string;
  counterparty: Company;
  /** The text of each clause, by its heading. */
  clauses: Record<string, string>;
  schedule: { heading: string; header: string[]; rows: string[][] };
}

const GENERAL_CLAUSES = {
  Liability:
    'Each party answers for the direct loss that its breach causes. Neither answers for lost profit or other indirect loss. Nothing in this agreement limits liability for fraud, or for death or injury caused by negligence.',
  'Events beyond control':
    'A party is not in breach while storm, flood, closure of the port or a like event keeps it from performing, provided that it tells the other party within three working days and resumes as soon as it can.',
  'Ending for breach':
    'Either party may end this agreement by written notice if the other commits a serious breach and does not put it right within thirty days of being asked to. Rights that have already arisen are not affected.',
  'Personal data':
    'Each party uses the personal data that it receives only to perform this agreement, protects it with suitable measures, and reports any loss of it to the other party without delay.',
  Transfer:
    'Neither party may transfer its rights or duties without the written consent of the other, which is not to be withheld without good reason. A party that uses a subcontractor remains responsible for the work.',
  Notices:
    'A notice is given in writing to the address on the letterhead or to another address that the party has named. It takes effect on the working day after it is delivered.',
  Disputes:
    'The directors of both parties will meet within twenty days to settle any dispute in good faith. If they cannot, the courts of Port Ansley decide it under the law that applies there.',
  'Whole agreement':
    'This document and its schedule hold all that the parties have agreed on its subject. A change binds them only if both have signed it. The parties agree to sign electronically.',
};

export async function createContractPdf(contract: Contract): Promise<Uint8Array> {
  const { title, reference, counterparty, clauses, schedule } = contract;
  const writer = await PageWriter.create(counterparty, title, `Reference ${reference}`);
  writer.writeFields({
    Between: counterparty.name,
    And: COMPANIES.harbourline.name,
    'Start date': formatDay(14),
  });
  for (const [index, [heading, text]] of Object.entries({
    ...clauses,
    ...GENERAL_CLAUSES,
  }).entries())
    writer.writeSection(`${index + 1}.  ${heading}`, text);

  writer.startPage();
  writer.writeSection(`Schedule: ${schedule.heading}`);
  writer.writeTable(schedule.header, schedule.rows);
  writer.writeSection(
    'Signatures',
    'Each person who signs confirms that they have the authority to bind the party for which they sign.',
  );
  writer.writeFields({
    [`For ${counterparty.name}`]: 'Authorised director',
    [`For ${COMPANIES.harbourline.name}`]: 'Authorised director',
  });
  return writer.save();
}
