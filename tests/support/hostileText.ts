const SYNTAX = '<b>Bold</b> &amp; "{{name}}" $t(common.retry) $& (\\)';

/** Markup, i18next placeholders, PDF delimiters, a tab, a line break and a direction override. */
export const HOSTILE_TEXT = `${SYNTAX}\t\r\nBcc: \u202Efdp.exe`;

/** What a single-line field must show for `HOSTILE_TEXT`. */
export const NORMALIZED_TEXT = `${SYNTAX} Bcc: fdp.exe`;
