import escapeHtml from 'escape-html';

import { BRAND } from '../../../core/brand';
import type { Language } from '../../../core/schemas/fields';
import { normalizeMultiline, normalizeSingleLine } from '../../../core/text';
import type { Mail } from '../server/parts';

export type MailBlock =
  | { type: 'heading' | 'paragraph' | 'quote' | 'code' | 'hash' | 'footnote'; text: string }
  // A `link` is drawn as a button. An `item` is the linked heading of one entry of a list.
  | { type: 'link' | 'item'; text: string; url: string };

interface MailContent {
  to: string;
  language: Language;
  subject: string;
  blocks: MailBlock[];
}

// Mail clients drop style sheets, so each style is inline.
const BLOCK_STYLES: Record<MailBlock['type'], string> = {
  heading: 'font-size:22px;line-height:28px;font-weight:800',
  paragraph: '',
  quote: `padding:12px 16px;border-left:3px solid ${BRAND.accent};background:${BRAND.tint};white-space:pre-wrap`,
  code: `font-size:34px;font-weight:800;letter-spacing:8px;color:${BRAND.primary}`,
  hash: 'font:13px/20px monospace;white-space:pre-line',
  item: `color:${BRAND.primary};font-weight:700`,
  footnote: `font-size:13px;line-height:20px;color:${BRAND.textSecondary}`,
  link: `display:inline-block;padding:13px 24px;border-radius:14px;background:${BRAND.primary};color:#fff;font-weight:700;text-decoration:none`,
};

function renderHtmlBlock(block: MailBlock): string {
  const text = escapeHtml(block.text);
  const style = BLOCK_STYLES[block.type];
  if (!('url' in block)) return `<p style="margin:0 0 16px;${style}">${text}</p>`;

  const anchor = `<a href="${escapeHtml(block.url)}" style="${style}">${text}</a>`;
  return block.type === 'link'
    ? `<p style="margin:0 0 20px">${anchor}</p>`
    : `<p style="margin:0 0 2px;padding-top:16px;border-top:1px solid ${BRAND.outline}">${anchor}</p>`;
}

/** Renders the text and HTML parts from the same blocks. All block text is escaped. */
export function renderMail({ to, language, subject, ...content }: MailContent): Mail {
  const blocks = content.blocks.map((block) => ({
    ...block,
    text: normalizeMultiline(block.text),
  }));
  const text = blocks
    .map((block) => ('url' in block ? `${block.text}: ${block.url}` : block.text))
    .join('\n\n');
  const html = `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 12px;background:${BRAND.tint};color:${BRAND.text};font:16px/24px system-ui,sans-serif">
<div style="max-width:560px;margin:0 auto;border-radius:20px;overflow:hidden;background:#fff">
<div style="padding:20px 24px;background:${BRAND.primary};color:#fff;font-size:22px;font-weight:900">${BRAND.name}</div>
<div style="padding:24px 24px 8px;overflow-wrap:anywhere">${blocks.map(renderHtmlBlock).join('\n')}</div>
</div></body></html>`;
  return { to, subject: normalizeSingleLine(subject), text, html };
}
