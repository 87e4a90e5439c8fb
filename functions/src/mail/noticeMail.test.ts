import { describe, expect, test } from 'vitest';

import { type MailReader, renderNoticeMail } from './noticeMail';
import type { Language } from '../../../core/schemas/fields';
import { type Notice, noticeSchema } from '../../../core/schemas/notice';
import type { MessageOfKind } from '../../../core/schemas/outbox';

const READER: MailReader = {
  id: 'workspace_reader',
  userId: 'reader',
  workspaceId: 'workspace',
  workspaceName: 'Northwind',
  email: 'reader@example.com',
  fullName: 'Rita Reader',
  position: null,
  role: 'member',
  isGuest: false,
  status: 'active',
  inviterName: null,
  language: 'en',
  createdAt: 0,
};

function createMessage(overrides: Partial<Notice>): MessageOfKind<'notice'> {
  const notice: Notice = {
    id: 'notice',
    userId: READER.userId,
    workspaceId: 'workspace',
    documentId: 'contract',
    documentTitle: 'Supply contract',
    type: 'returned',
    actorName: 'Cora Coordinator',
    detail: null,
    deadline: null,
    createdAt: 0,
    readAt: null,
    ...overrides,
  };
  const auditHead = { sequence: 5, hash: 'b'.repeat(64) };
  return { kind: 'notice', notice, sha256: 'a'.repeat(64), auditHead };
}

function renderNotices(notices: Partial<Notice>[], language: Language = 'en') {
  return renderNoticeMail('https://app.test', { ...READER, language }, notices.map(createMessage));
}

test('both parts quote the reason and link to the document', () => {
  const { text, html } = renderNotices([{ detail: 'Clause 4 names the old price.' }]);

  for (const body of [text, html]) {
    expect(body).toContain('Clause 4 names the old price.');
    expect(body).toContain('https://app.test/documents/contract');
  }
});

test.each([
  ['en', /Deadline: 5 March 2027.+14:30 UTC/],
  ['ru', /Срок: 5 марта 2027.+14:30 UTC/],
] as const)('a deadline names its time zone in %s', (language, expected) => {
  const deadline = Date.UTC(2027, 2, 5, 14, 30);

  expect(renderNotices([{ type: 'deadline_soon', deadline }], language).text).toMatch(expected);
});

test.each([
  ['America/Los_Angeles', /Deadline: 12 March 2027.+18:00 GMT-8/],
  ['Mars/Olympus_Mons', /Deadline: 13 March 2027.+02:00 UTC/],
])('a deadline is written for a reader in %s', (timeZone, expected) => {
  const message = createMessage({
    type: 'deadline_soon',
    deadline: Date.parse('2027-03-12T18:00-08:00'),
  });

  expect(renderNoticeMail('https://app.test', { ...READER, timeZone }, [message]).text).toMatch(
    expected,
  );
});

test('a digest of 3,000 documents lists 200 and counts the rest', () => {
  const { subject, text } = renderNotices(
    Array.from({ length: 3000 }, (_, index) => ({ documentId: `d${index}` })),
  );

  expect(subject).toBe('Returned: 3000 documents');
  expect(text.match(/\/documents\//g)).toHaveLength(200);
  expect(text).toContain('And 2800 more');
});

test.each(noticeSchema.shape.type.options)(
  '%s is written in the language of its reader',
  (type) => {
    const { subject, text } = renderNotices([{ type, actorName: 'Ирина' }], 'ru');

    expect(subject).toMatch(/^[а-яё ]+: Supply contract$/i);
    expect(text.replace('Northwind', '')).toMatch(/^Supply contract\n\n[а-яё ,.:;()«»-]+\n/i);
  },
);

test.each([
  [2, 'Подписано: 2 документа'],
  [5, 'Подписано: 5 документов'],
  [21, 'Подписано: 21 документ'],
])('a list of %i documents has the right Russian plural', (length, expected) => {
  const notices = Array.from({ length }, (_, index) => ({
    type: 'signed' as const,
    documentId: `d${index}`,
  }));

  expect(renderNotices(notices, 'ru').subject).toBe(expected);
});

describe("users' text stays text", () => {
  function renderWithText(text: string) {
    return renderNotices([{ documentTitle: text, actorName: text, detail: text }]);
  }

  test('markup is escaped in the HTML part', () => {
    const markup = '<img src=x onerror="alert(1)">';
    const listMail = renderNotices([{ documentTitle: markup }, { documentId: 'invoice' }]);

    for (const { html } of [renderWithText(markup), listMail]) {
      expect(html).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt;');
      expect(html).not.toContain('<img');
    }
  });

  test('a line break adds no header', () => {
    const { subject } = renderWithText('Invoice\r\nBcc: eve@example.com');

    expect(subject).toBe('Returned: Invoice Bcc: eve@example.com');
  });

  test('placeholders are not expanded', () => {
    const placeholders = '{{name}} {{- name}} $t(footer) $&';

    const { subject, text } = renderWithText(placeholders);

    expect(subject).toBe(`Returned: ${placeholders}`);
    expect(text).toContain(`${placeholders} returned this document`);
  });

  test('direction overrides are removed', () => {
    const { subject, text, html } = renderWithText('Invoice\u202Efdp.exe\u2066');

    expect(subject + text + html).not.toMatch(/[\u202E\u2066]/);
  });
});
