import { stringify } from 'csv-stringify/sync';

import { REGISTER_STRINGS } from './registerStrings';
import { listPendingPeople } from '../../../core/engine/selectors';
import { getDocumentLink } from '../../../core/links';
import type { DocumentRow } from '../../../core/schemas/document';
import type { Language } from '../../../core/schemas/fields';
import type { PersonLabel } from '../../../core/schemas/user';
import { createTranslator } from '../i18n/createTranslator';
import { resolveTimeZone } from '../i18n/resolveTimeZone';

interface RegisterOptions {
  language: Language;
  timeZone: string | null;
  appUrl: string;
}

/** The Swedish locale writes "2027-01-08 13:50", which Excel reads as a time in any locale. */
function createTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short', timeZone });
}

/** Excel would turn text without a letter, such as "12/03" or "007", into a date or a number. */
function markAsText(text: string | null): string | null {
  return text && !/\p{L}/u.test(text) ? `'${text}` : text;
}

/**
 * Tab-separated UTF-16LE with a byte order mark. Excel splits a UTF-8 file by the system's list
 * separator, which is a comma in English and a semicolon in Russian, and this form the same everywhere.
 */
export function renderRegister(
  rows: DocumentRow[],
  { language, timeZone, appUrl }: RegisterOptions,
): Buffer {
  const t = createTranslator(REGISTER_STRINGS, language);
  const zone = resolveTimeZone(timeZone);
  const timeFormat = createTimeFormat(zone);
  const formatTime = (time: number | null) => (time === null ? null : timeFormat.format(time));
  const formatName = ({ fullName, isGuest }: PersonLabel) =>
    isGuest ? t('guestName', { name: fullName }) : fullName;

  const columns: [header: string, getValue: (row: DocumentRow) => string | number | null][] = [
    [t('title'), (row) => markAsText(row.title)],
    [t('kind'), (row) => t(`${row.kind}Kind`)],
    [t('counterparty'), (row) => markAsText(row.counterparty)],
    [t('status'), (row) => t(`status_${row.status}`)],
    [t('filing'), (row) => row.filingStatus && t(`filing_${row.filingStatus}`)],
    [t('initiator'), (row) => row.initiatorName],
    [t('holders'), (row) => listPendingPeople(row).map(formatName).join(', ')],
    [t('createdAt', { zone }), (row) => formatTime(row.createdAt)],
    [t('updatedAt', { zone }), (row) => formatTime(row.updatedAt)],
    [t('deadline', { zone }), (row) => formatTime(row.deadline)],
    [t('pageCount'), (row) => row.pageCount],
    ['SHA-256', (row) => row.sha256],
    [t('link'), (row) => getDocumentLink(appUrl, row.id)],
  ];
  const headers = columns.map(([header]) => header);
  const records = rows.map((row) => columns.map(([, getValue]) => getValue(row)));
  const csv = stringify([headers, ...records], {
    bom: true,
    delimiter: '\t',
    record_delimiter: 'windows',
    escape_formulas: true,
    // A program that also splits at these must not start a new cell, and a formula, inside a title.
    quoted_match: /[,;]/,
  });
  return Buffer.from(csv, 'utf16le');
}
