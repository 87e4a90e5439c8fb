import { type Block, type CertificateContext, CONTENT_WIDTH, MARGIN, TEXT_STYLES } from './layout';

const TOPICS = ['signatures', 'seal'] as const;
const COLUMN_GAP = 18;
const COLUMN_WIDTH = (CONTENT_WIDTH - (TOPICS.length - 1) * COLUMN_GAP) / TOPICS.length;
const HEADING_OFFSET = 12;
const NOTE_OFFSET = 25;
const DISCLAIMER_GAP = 6;

/** What the certificate proves, and what it is not. */
export function createNotesBlock({ canvas, t }: CertificateContext): Block {
  const columns = TOPICS.map((topic, index) => ({
    heading: t(`${topic}Title`).toUpperCase(),
    note: canvas.layOutParagraph(t(`${topic}Note`), TEXT_STYLES.caption, COLUMN_WIDTH),
    left: MARGIN + index * (COLUMN_WIDTH + COLUMN_GAP),
  }));
  const disclaimer = canvas.layOutParagraph(t('disclaimer'), TEXT_STYLES.caption, CONTENT_WIDTH);
  const disclaimerOffset =
    NOTE_OFFSET + Math.max(...columns.map(({ note }) => note.height)) + DISCLAIMER_GAP;

  return {
    height: disclaimerOffset + disclaimer.height,
    draw(top) {
      for (const { heading, note, left } of columns) {
        canvas.drawText(heading, TEXT_STYLES.heading, { left, top: top + HEADING_OFFSET });
        canvas.drawParagraph(note, { left, top: top + NOTE_OFFSET });
      }
      canvas.drawParagraph(disclaimer, { left: MARGIN, top: top + disclaimerOffset });
    },
  };
}
