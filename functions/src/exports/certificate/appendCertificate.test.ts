import { describe, expect, it } from 'vitest';

import { LIMITS } from '../../../../core/limits';
import { getKeyFingerprint } from '../../../../core/signing/ed25519';
import { createConformingPdf } from '../../../../tests/support/exportOriginals';
import {
  CHECK_URL,
  createExportSource,
  readSignedCopy,
} from '../../../../tests/support/exportSource';
import { createPdf } from '../../../../tests/support/pdfs';
import { buildSignedCopy } from '../buildSignedCopy';

describe('the certificate of a delegate and a guest', () => {
  async function readCertificateText(): Promise<string> {
    const source = createExportSource(await createPdf(), {
      workspaceName: 'Harbourline Logistics',
      signerNames: ['Ada Byron', 'Gus Brandt'],
      signerFields: [
        { onBehalfOf: { userId: 'absent', fullName: 'Cleo Marsh', position: null } },
        { isGuest: true, email: 'gus@supplier.example' },
      ],
    });
    return (await readSignedCopy(source)).pages[1].text;
  }

  it.each([
    'Sent from the workspace Harbourline Logistics',
    'Ada Byron for Cleo Marsh',
    'Gus Brandt (guest)',
    'Confirmed e-mail: gus@supplier.example',
    CHECK_URL,
  ])('says "%s"', async (expectedText) => {
    expect(await readCertificateText()).toContain(expectedText);
  });
});

describe('the certificate of signers from many countries', () => {
  const signerNames = [
    'Пётр Dvořák 陈',
    'Nguyễn Thị Ánh',
    'Әлия Қасымова',
    'Γιώργος Παππάς',
    '陳美玲',
    '髙橋 さくら',
    '김민준',
    'ليلى حسن',
    'عبد السلام علاء',
    'דוד כהן',
    'प्रिया शर्मा',
    'สมชาย ศรีน้ำใจ',
    'ნინო ბერიძე',
    'Արամ Պետրոսյան',
    'সৌমিত্র সেন',
    'கார்த்திக் கோபால்',
    'శ్రీనివాస్ రెడ్డి',
    'ಲಕ್ಷ್ಮಿ ಗೌಡ',
    'കൃഷ്ണൻ മേനോൻ',
    'ਹਰਪ੍ਰੀਤ ਸਿੰਘ',
    'કિરણ પટેલ',
    'ପ୍ରିୟା ଦାସ',
    'නිමල් පෙරේරා',
    'សុខ ស្រីពៅ',
    'ສົມພອນ ວົງສາ',
    'အောင်ကျော်',
    'አበበ በቀለ',
    'བསྟན་འཛིན',
  ];

  it('has each name as text in logical order', async () => {
    const { pages } = await readSignedCopy(createExportSource(await createPdf(), { signerNames }));
    const isMissing = (name: string) => !pages.slice(1).some(({ text }) => text.includes(name));
    expect(signerNames.filter(isMissing)).toEqual([]);
  });
});

describe('the certificate', () => {
  it('shows the file hash, the head of the history and the key fingerprint', async () => {
    const source = createExportSource(await createPdf());
    const { document, audit, signatures } = source.evidence;
    const unspacedText = (await readSignedCopy(source)).text.replaceAll(' ', '');
    expect(unspacedText).toContain(document.file.sha256);
    expect(unspacedText).toContain(audit.head.hash);
    expect(unspacedText).toContain(getKeyFingerprint(signatures[0].publicKey));
  });

  it('names no workspace or e-mail address that was not recorded', async () => {
    const { text } = await readSignedCopy(createExportSource(await createPdf()));
    expect(text).not.toMatch(/Sent from the workspace|Confirmed e-mail/);
  });

  it('joins the structure tree of a tagged original', async () => {
    const { pages } = await readSignedCopy(
      createExportSource(await createConformingPdf('PDF/UA-1')),
    );
    expect(pages.map(({ structure }) => structure.children[0].role)).toEqual(['Figure', 'Sect']);
  });

  it('shows a box for a character that no font has', async () => {
    const source = createExportSource(await createPdf(), { title: 'Lease 🏠' });
    expect((await readSignedCopy(source)).text).toContain('Lease □');
  });

  it('embeds only the glyphs that it uses', async () => {
    const source = createExportSource(await createPdf(), { signerNames: ['陈 さくら 김'] });
    expect((await buildSignedCopy(source)).length).toBeLessThan(150_000);
  });

  it('keeps the largest route and the longest title and names within its margins', async () => {
    const signerNames = Array.from({ length: LIMITS.routeParticipants }, (_, index) =>
      `Signer${index + 1}.`.padEnd(LIMITS.nameLength, 'W'),
    );
    const title = '合'.repeat(LIMITS.titleLength);
    const { pages, text } = await readSignedCopy(
      createExportSource(await createPdf(), { title, signerNames }),
    );
    const overflowingItems = pages
      .slice(1)
      .flatMap(({ width, height, textItems }) =>
        textItems.filter(
          (item) => item.text.trim() && (item.right > width - 40 || item.baseline > height - 25),
        ),
      );
    expect(overflowingItems).toEqual([]);
    for (const expectedText of [title, ...signerNames])
      expect(text.replaceAll(' ', '')).toContain(expectedText);
  });

  it('is written in the language of the person who exports it', async () => {
    const source = createExportSource(await createPdf(), { language: 'ru' });
    expect((await readSignedCopy(source)).text).toContain('Подписант');
  });

  it.each([
    ['Asia/Vladivostok', '2 Mar 2026, 07:30:00 GMT+10'],
    [null, '1 Mar 2026, 21:30:00 UTC'],
    ['Mars/Olympus', '1 Mar 2026, 21:30:00 UTC'],
  ])('for the zone %s shows a signature as made on %s', async (timeZone, expectedTime) => {
    const source = createExportSource(await createPdf(), {
      timeZone,
      signedAt: Date.parse('2026-03-01T21:30:00Z'),
    });
    expect((await readSignedCopy(source)).text).toContain(`Signed ${expectedTime}`);
  });
});
