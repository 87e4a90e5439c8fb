import type { Cell } from 'write-excel-file/universal-single-thread';

import type { RegisterRow } from './loadRegisterRows';
import { REGISTER_STRINGS } from './registerStrings';
import { listPendingPeople } from '../../../core/engine/selectors';
import { getDocumentLink } from '../../../core/links';
import type { Language } from '../../../core/schemas/fields';
import type { PersonLabel } from '../../../core/schemas/user';
import { createTranslator, type Translate } from '../i18n/createTranslator';
import { resolveTimeZone } from '../i18n/resolveTimeZone';

interface RegisterOptions {
  language: Language;
  timeZone: string | null;
  appUrl: string;
}

/** `width` is in characters. */
type Column = [header: string, width: number, getCell: (row: RegisterRow) => Cell];
type TranslateRegister = Translate<typeof REGISTER_STRINGS.en>;

/** The format "@" keeps "007" or "=1+1" as text also after someone edits the cell. */
function toTextCell(text: string | null): Cell {
  return text ? { type: String, value: text, format: '@' } : null;
}

/** A date cell has no time zone, so it holds the local time of `timeZone` as if that were UTC. */
function createDateCellFactory(timeZone: string): (time: number | null) => Cell {
  // The Swedish locale writes "2027-01-08 13:50".
  const localFormat = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone,
  });
  return (time) => {
    if (time === null) return null;
    const value = new Date(`${localFormat.format(time).replace(' ', 'T')}Z`);
    return { type: Date, value, format: 'yyyy-mm-dd hh:mm', align: 'left' };
  };
}

function formatName(t: TranslateRegister, { fullName, isGuest, onBehalfOf }: PersonLabel): string {
  if (onBehalfOf) return `${fullName} ${t('onBehalfOf')} ${onBehalfOf.fullName}`;
  return isGuest ? t('guestName', { name: fullName }) : fullName;
}

function listColumns(t: TranslateRegister, { timeZone, appUrl }: RegisterOptions): Column[] {
  const zone = resolveTimeZone(timeZone);
  const toDateCell = createDateCellFactory(zone);
  const toNamesCell = (people: PersonLabel[]) =>
    toTextCell(people.map((person) => formatName(t, person)).join(', '));

  return [
    [t('title'), 44, (row) => toTextCell(row.title)],
    [t('kind'), 16, (row) => toTextCell(t(`${row.kind}Kind`))],
    [t('counterparty'), 30, (row) => toTextCell(row.counterparty)],
    [t('folder'), 26, (row) => toTextCell(row.folderPath)],
    [t('status'), 18, (row) => toTextCell(t(`status_${row.status}`))],
    [t('signedAt', { zone }), 30, (row) => toDateCell(row.signedAt)],
    [t('signers'), 34, (row) => toNamesCell(row.signers)],
    [t('filing'), 18, (row) => toTextCell(row.filingStatus && t(`filing_${row.filingStatus}`))],
    [t('initiator'), 24, (row) => toTextCell(row.initiatorName)],
    [t('holders'), 24, (row) => toNamesCell(listPendingPeople(row))],
    [t('createdAt', { zone }), 30, (row) => toDateCell(row.createdAt)],
    [t('updatedAt', { zone }), 30, (row) => toDateCell(row.updatedAt)],
    [t('deadline', { zone }), 30, (row) => toDateCell(row.deadline)],
    [t('pageCount'), 12, (row) => row.pageCount],
    ['SHA-256', 68, (row) => toTextCell(row.sha256)],
    [t('link'), 60, (row) => toTextCell(getDocumentLink(appUrl, row.id))],
  ];
}

/** An .xlsx workbook with one row for each document. */
export async function renderRegister(
  rows: RegisterRow[],
  options: RegisterOptions,
): Promise<Uint8Array> {
  const { default: writeXlsxFile } = await import('write-excel-file/universal-single-thread');
  const t = createTranslator(REGISTER_STRINGS, options.language);
  const columns = listColumns(t, options);
  const headerCells = columns.map(([header]): Cell => ({ value: header, fontWeight: 'bold' }));
  const rowCells = rows.map((row) => columns.map(([, , getCell]) => getCell(row)));
  const workbook = await writeXlsxFile([headerCells, ...rowCells], {
    sheet: t('sheetName'),
    columns: columns.map(([, width]) => ({ width })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
  }).toBlob();
  return new Uint8Array(await workbook.arrayBuffer());
}
