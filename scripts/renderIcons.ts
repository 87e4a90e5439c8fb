import sharp from 'sharp';

import { resolveFromRoot } from './paths';
import { BRAND, LOGO } from '../core/brand';

const ICONS = [
  { fileName: 'icon.png', pixelSize: 1024, logoScale: 0.68, cornerRadius: 0 },
  { fileName: 'favicon.png', pixelSize: 96, logoScale: 0.8, cornerRadius: 14 },
  // Android masks an adaptive icon to a circle of 61% of its width, and supplies the background.
  { fileName: 'icon-foreground.png', pixelSize: 1024, logoScale: 0.5, cornerRadius: null },
];

for (const { fileName, pixelSize, logoScale, cornerRadius } of ICONS) {
  const offset = (LOGO.size * (1 - logoScale)) / 2;
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#brand)"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${LOGO.size} ${LOGO.size}">
    <linearGradient id="brand" x2="1" y2="1"><stop stop-color="${BRAND.primary}"/><stop offset="1" stop-color="${BRAND.navy}"/></linearGradient>
    ${background}
    <g transform="translate(${offset} ${offset}) scale(${logoScale})">
      <path d="${LOGO.quillPath}" fill="#fff"/>
      <path d="${LOGO.strokePath}" fill="none" stroke="${BRAND.accent}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round"/>
    </g>
  </svg>`;
  await sharp(Buffer.from(svg)).png().toFile(resolveFromRoot('assets', fileName));
}
