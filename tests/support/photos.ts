import sharp from 'sharp';

import {
  clamp,
  mapQuad,
  type Point,
  type Quad,
  scaleQuad,
  type Size,
  WHOLE_PHOTO,
} from '../../core/scan/geometry';
import { createHomography, invertHomography, projectPoint } from '../../core/scan/homography';
import { getPixelIndex, type Rgb } from '../../core/scan/planes';

interface Setting {
  desk: Rgb;
  /** The angle between the camera and the perpendicular to the desk. */
  tiltDegrees: number;
  /** The page's extent as a fraction of the photo's. */
  pageExtent: number;
  hasShadow?: boolean;
  hasFinger?: boolean;
}

const SETTINGS = {
  'dark-desk': { desk: [92, 62, 44], tiltDegrees: 10, pageExtent: 0.85 },
  shadow: { desk: [150, 112, 78], tiltDegrees: 12, pageExtent: 0.8, hasShadow: true },
  'pale-desk': { desk: [226, 223, 216], tiltDegrees: 12, pageExtent: 0.8 },
  'steep-angle': { desk: [112, 116, 122], tiltDegrees: 48, pageExtent: 0.9 },
  finger: { desk: [168, 134, 96], tiltDegrees: 15, pageExtent: 0.8, hasFinger: true },
  'close-up': { desk: [92, 62, 44], tiltDegrees: 4, pageExtent: 1.5, hasShadow: true },
} satisfies Record<string, Setting>;

export type PhotoKind = keyof typeof SETTINGS;
type Random = (min: number, max: number) => number;

const WORDS =
  'the supplier shall deliver goods within thirty days of each written order and invoice buyer 1,480.25'.split(
    ' ',
  );
const CAMERA_DISTANCE = 1.3;

/** The Lehmer generator MINSTD. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 1_234_567_891) % modulus;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

/** An A4 contract in 9-point type, with a signature in blue ink and a red stamp. Units are points. */
function drawPage(random: Random, width: number) {
  const lines = Array.from({ length: 42 }, (_, index) => {
    const words = Array.from({ length: 15 }, () => WORDS[Math.floor(random(0, WORDS.length))]);
    const y = 120 + index * 12 + Math.floor(index / 7) * 10;
    return `<text x="60" y="${y}" font-size="9">${words.join(' ')}</text>`;
  });
  const svg = `<svg width="${width}" height="${Math.round(width * Math.SQRT2)}" viewBox="0 0 595 842"
      preserveAspectRatio="none" font-family="serif" fill="#222">
    <rect width="595" height="842" fill="#f0efec"/>
    <text x="60" y="85" font-size="20" font-weight="bold">Supply contract ${Math.floor(random(10, 99))}</text>
    ${lines.join('')}
    <path d="M70 760c30-70 40-40 20 0s40-60 45-15 25-25 35-5 30 0 50-10" fill="none" stroke="#3550b8" stroke-width="1.2"/>
    <circle cx="440" cy="740" r="42" fill="none" stroke="#d0606a" stroke-width="3"/>
    <text x="440" y="746" font-size="16" text-anchor="middle" fill="#d0606a">PAID</text>
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer({ resolveWithObject: true });
}

/** Where a pinhole camera sees the corners of a sheet that is turned on a tilted desk. */
function projectPage({ tiltDegrees, pageExtent }: Setting, size: Size, random: Random): Quad {
  const turn = random(-0.2, 0.2);
  const tilt = (random(0.85, 1.1) * tiltDegrees * Math.PI) / 180;
  const projected = mapQuad(WHOLE_PHOTO, (corner) => {
    const sheet = { x: (corner.x - 0.5) * Math.SQRT1_2, y: corner.y - 0.5 };
    const x = sheet.x * Math.cos(turn) - sheet.y * Math.sin(turn);
    const y = sheet.x * Math.sin(turn) + sheet.y * Math.cos(turn);
    const depth = CAMERA_DISTANCE - y * Math.sin(tilt);
    return { x: x / depth / size.width, y: (y * Math.cos(tilt)) / depth / size.height };
  });
  const scale = pageExtent / 2 / Math.max(...projected.flatMap(({ x, y }) => [x, -x, y, -y]));
  const center = { x: random(0.47, 0.53), y: random(0.47, 0.53) };
  return mapQuad(projected, ({ x, y }) => ({ x: center.x + x * scale, y: center.y + y * scale }));
}

/** A vignette, and optionally a shadow whose straight edge crosses the page. */
function createLighting({ hasShadow }: Setting, random: Random): (point: Point) => number {
  const angle = random(0, 2 * Math.PI);
  const normal = { x: Math.cos(angle), y: Math.sin(angle) };
  const offset = random(0, 0.15);
  const penumbra = random(0.02, 0.08);
  const depth = hasShadow ? random(0.35, 0.5) : 0;
  return ({ x, y }) =>
    (1 - 0.3 * (x * x + y * y)) *
    (1 - depth * clamp((x * normal.x + y * normal.y - offset) / penumbra, 0, 1));
}

function drawFinger(corners: Quad, size: Size, random: Random): Buffer {
  const [top, , , bottom] = scaleQuad(corners, size);
  const fraction = random(0.3, 1);
  const x = top.x + (bottom.x - top.x) * fraction + 0.02 * size.width;
  const y = top.y + (bottom.y - top.y) * fraction;
  return Buffer.from(`<svg width="${size.width}" height="${size.height}">
    <path d="M${x} ${y}l${-size.width} ${random(0, size.width)}" stroke="#d9a184"
      stroke-width="${0.08 * size.width}" stroke-linecap="round"/>
  </svg>`);
}

/** A seeded JPEG of a contract on a desk, with the page's corners as fractions of `size`. `seed` starts at 1. */
export async function createPhoto(
  kind: PhotoKind,
  seed = 1,
  size: Size = { width: 600, height: 800 },
) {
  const setting: Setting = SETTINGS[kind];
  const { width, height } = size;
  const random = createRandom(seed);
  const corners = projectPage(setting, size, random);
  const page = await drawPage(random, Math.round(width * 0.8));
  const photoToPage = invertHomography(createHomography(page.info, scaleQuad(corners, size)));
  const getLight = createLighting(setting, random);

  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pageIndex = getPixelIndex(
        page.info,
        projectPoint(photoToPage, { x: x + 0.5, y: y + 0.5 }),
      );
      const grain = 1 + 0.02 * Math.sin((160 * y) / height + 3 * Math.sin((7 * x) / width));
      const light = getLight({ x: x / width - 0.5, y: y / height - 0.5 });
      const noise = random(-5, 5);
      setting.desk.forEach((deskValue, channel) => {
        const value = pageIndex < 0 ? deskValue * grain : (page.data[pageIndex * 3 + channel] ?? 0);
        pixels[(y * width + x) * 3 + channel] = value * light + noise;
      });
    }
  }
  const jpeg = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .composite(setting.hasFinger ? [{ input: drawFinger(corners, size, random) }] : [])
    .jpeg({ quality: 88 })
    .toBuffer();
  return { jpeg, corners };
}
