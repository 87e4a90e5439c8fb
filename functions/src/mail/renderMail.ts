import escapeHtml from 'escape-html';

import { BRAND } from '../../../core/brand';
import type { Language } from '../../../core/schemas/fields';
import { normalizeSingleLine } from '../../../core/text';
import type { Mail } from '../server/parts';

export type MailBlock =
  | { type: 'paragraph' | 'quote' | 'code' | 'hash' | 'footnote'; text: string }
  | { type: 'link'; text: string; url: string };

interface MailContent {
  to: string;
  language: Language;
  subject: string;
  blocks: MailBlock[];
}

// Mail clients drop style sheets, so each style is inline.
const BLOCK_STYLES: Record<MailBlock['type'], string> = {
  paragraph: '',
  quote: `padding:12px 16px;border-left:3px solid ${BRAND.accent};background:${BRAND.tint};white-space:pre-wrap`,
  code: `font-size:34px;font-weight:800;letter-spacing:8px;color:${BRAND.primary}`,
  hash: 'font:13px/20px monospace;word-break:break-all',
  footnote: `font-size:13px;line-height:20px;color:${BRAND.textSecondary}`,
  link: `display:inline-block;padding:13px 24px;border-radius:14px;background:${BRAND.primary};color:#fff;font-weight:700;text-decoration:none`,
};

function renderHtmlBlock(block: MailBlock): string {
  const text = escapeHtml(block.text);
  return block.type === 'link'
    ? `<p style="margin:0 0 20px"><a href="${escapeHtml(block.url)}" style="${BLOCK_STYLES.link}">${text}</a></p>`
    : `<p style="margin:0 0 16px;${BLOCK_STYLES[block.type]}">${text}</p>`;
}

/** Renders the text and HTML parts from the same blocks. All block text is escaped. */
export function renderMail({ to, language, subject, blocks }: MailContent): Mail {
  const text = blocks
    .map((block) => (block.type === 'link' ? `${block.text}: ${block.url}` : block.text))
    .join('\n\n');
  const html = `<!doctype html>
<html lang="${language}"><body style="margin:0;padding:24px 12px;background:${BRAND.tint};color:${BRAND.text};font:16px/24px system-ui,sans-serif">
<div style="max-width:560px;margin:0 auto;border-radius:20px;overflow:hidden;background:#fff">
<div style="padding:20px 24px;background:${BRAND.primary};color:#fff;font-size:22px;font-weight:900">${BRAND.name}</div>
<div style="padding:24px 24px 8px;overflow-wrap:anywhere">${blocks.map(renderHtmlBlock).join('\n')}</div>
</div></body></html>`;
  return { to, subject: normalizeSingleLine(subject), text, html };
}
