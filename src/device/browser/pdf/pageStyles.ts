import { ELEVATION, FIXED_COLORS } from '../../../constants/theme';

/** pdf.js's TextLayer positions its spans through the custom properties that `.pdf-text` reads. */
export const PAGE_STYLES = `
  .pdf-scroller {
    position: absolute;
    inset: 0;
    overflow: auto scroll;
    overflow-anchor: none;
    overscroll-behavior: contain;
    touch-action: pan-x pan-y;
    outline-offset: -2px;
  }
  .pdf-extent { min-height: 100%; overflow: clip; }
  .pdf-column { position: relative; transform-origin: 0 0; transition: transform 0s ease-out; }
  @media (prefers-reduced-motion) { .pdf-column { transition-property: none; } }
  .pdf-page {
    position: absolute;
    contain: strict;
    background: ${FIXED_COLORS.paper};
    box-shadow: ${ELEVATION.medium.boxShadow};
  }
  .pdf-canvas { position: absolute; inset: 0; pointer-events: none; }
  .pdf-link { position: absolute; padding: 0; border: 0; background: none; cursor: pointer; }
  .pdf-link:hover { background: color-mix(in srgb, ${FIXED_COLORS.accent} 20%, transparent); }

  .hiddenCanvasElement { display: none; }
  .pdf-text {
    --total-scale-factor: calc(var(--width) / var(--unscaled-width));
    --scale-round-x: 1px;
    --scale-round-y: 1px;
    position: absolute;
    inset: 0;
    line-height: 1;
    text-size-adjust: none;
    forced-color-adjust: none;
    transform-origin: 0 0;
  }
  .pdf-text[data-main-rotation='90'] { transform: rotate(90deg) translateY(-100%); }
  .pdf-text[data-main-rotation='180'] { transform: rotate(180deg) translate(-100%, -100%); }
  .pdf-text[data-main-rotation='270'] { transform: rotate(270deg) translateX(-100%); }
  .pdf-text :is(span, br) {
    position: absolute;
    color: transparent;
    white-space: pre;
    cursor: text;
    font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size)));
    transform-origin: 0 0;
  }
  .pdf-text span::selection { background: color-mix(in srgb, ${FIXED_COLORS.accent} 35%, transparent); }
  /* Keeps a selection from jumping to the page's start when the pointer is between two lines. */
  .pdf-text:active::before { content: ''; position: absolute; inset: 0; user-select: none; }
`;
