import { describe, expect, it } from 'vitest';

import { inspectPdf } from './inspectPdf';
import { LIMITS } from '../../../core/limits';
import { deflateSpaces, HOSTILE_PDFS } from '../../../tests/support/hostilePdfs';
import {
  assemblePdf,
  createEncryptedPdf,
  createOnePagePdf,
  createPdfWithTree,
  EMPTY_STREAM,
  formatStream,
  PAGE_OBJECT,
  PAGE_TREE_OBJECT,
} from '../../../tests/support/pdfKinds';
import { createPdf } from '../../../tests/support/pdfs';

function editValidPdf(editText: (text: string) => string): Buffer {
  return Buffer.from(editText(createOnePagePdf().toString('latin1')), 'latin1');
}

function createXfaPdf({ catalogEntries = '', pageText = 'Application' }): Buffer {
  const font = '/Resources << /Font << /F << /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  return assemblePdf([
    `<< /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [] /XFA 5 0 R >> ${catalogEntries} >>`,
    PAGE_TREE_OBJECT,
    PAGE_OBJECT.replace('/Contents', `${font} /Contents`),
    formatStream('', `BT /F 9 Tf 50 700 Td (${pageText}) Tj ET`),
    formatStream('', '<xdp:xdp xmlns:xdp="http://ns.adobe.com/xdp/"/>'),
  ]);
}

function createPdfWithImage(sidePixels: number): Buffer {
  const entries = `/Subtype /Image /Width ${sidePixels} /Height ${sidePixels} /Filter /FlateDecode`;
  return createOnePagePdf(EMPTY_STREAM, formatStream(entries, deflateSpaces(100)));
}

type Cases = Record<string, () => Buffer | Promise<Buffer>>;

const ACCEPTED_FILES: Cases = {
  'junk before its header': () =>
    editValidPdf((text) => `Content-Type: application/pdf\r\n\r\n${text}`),
  'padding after its end': () => editValidPdf((text) => text + '\0'.repeat(5000)),
  'no end marker': () => editValidPdf((text) => text.replace('%%EOF', '')),
  'a wrong cross-reference offset': () =>
    editValidPdf((text) => text.replace(/startxref\n\d+/, 'startxref\n7')),
  'restricted editing': () => createEncryptedPdf(''),
  'a static XFA form': () => createXfaPdf({}),
  'a blank scan that inflates a thousandfold': () => createPdfWithImage(10_240),
};

const REFUSED_FILES: Record<string, Cases> = {
  not_a_pdf: {
    'no bytes': () => Buffer.alloc(0),
    'another format': () => Buffer.from('PK\x03\x04 word/document.xml'),
  },
  pdf_password: {
    'a password': () => createEncryptedPdf('secret'),
    'encryption for a certificate': () =>
      editValidPdf((text) =>
        text.replace('/Root', '/Encrypt << /Filter /Adobe.PubSec /V 4 >> /Root'),
      ),
  },
  pdf_dynamic_form: {
    'the NeedsRendering flag': () => createXfaPdf({ catalogEntries: '/NeedsRendering true' }),
    'only a placeholder page': () =>
      createXfaPdf({ pageText: 'Please wait... http://www.adobe.com/go/reader_download' }),
  },
  pdf_damaged: {
    'only a header': () => Buffer.from('%PDF-1.7\n'),
    'its end cut off': () => editValidPdf((text) => text.slice(0, text.indexOf('endstream'))),
    'its last revision cut off': () =>
      editValidPdf((text) => `${text}4 0 obj\n<< /Length 90 >>\nstream\nBT`),
    'no pages': () => createPdfWithTree('/Count 0 /Kids []'),
    'a missing page': () => createPdfWithTree('/Count 2 /Kids [3 0 R 9 0 R]'),
    'a picture too large to decode': () => createPdfWithImage(30_000),
    ...HOSTILE_PDFS,
  },
};

describe('inspectPdf', () => {
  it.each(Object.entries(ACCEPTED_FILES))('accepts a file with %s', async (_name, createFile) => {
    expect(await inspectPdf(await createFile())).toEqual({ pageCount: 1 });
  });

  describe.each(Object.entries(REFUSED_FILES))('refuses as %s', (code, cases) => {
    it.each(Object.entries(cases))('a file with %s', async (_name, createFile) => {
      await expect(inspectPdf(await createFile())).rejects.toMatchObject({ code });
    });
  });

  it('accepts a file at the page limit', async () => {
    const pageCount = LIMITS.filePages;
    expect(await inspectPdf(await createPdf({ pageCount }))).toEqual({ pageCount });
  });

  it('refuses a file one page over the limit', async () => {
    const bytes = await createPdf({ pageCount: LIMITS.filePages + 1 });
    await expect(inspectPdf(bytes)).rejects.toMatchObject({ code: 'pdf_too_many_pages' });
  });
});
