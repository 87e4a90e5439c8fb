import sharp from 'sharp';

/** A white landscape JPEG with a black mark at the top left of its stored pixels. */
export function createMarkedPhoto({ orientation = 1 } = {}): Promise<Buffer> {
  const svg = `<svg width="160" height="120">
    <rect width="160" height="120" fill="#fff"/><circle cx="20" cy="20" r="12"/>
  </svg>`;
  return sharp(Buffer.from(svg)).withMetadata({ orientation }).jpeg().toBuffer();
}

/** Describes a page made from `createMarkedPhoto` as a PDF viewer shows it, which ignores EXIF. */
export async function locateMark(jpeg: Uint8Array): Promise<string> {
  const { data, info } = await sharp(jpeg).greyscale().raw().toBuffer({ resolveWithObject: true });
  const index = data.findIndex((level) => level < 64);
  if (index < 0) return 'no mark';
  const shape = info.width > info.height ? 'landscape' : 'portrait';
  const row = index < data.length / 2 ? 'top' : 'bottom';
  const column = index % info.width < info.width / 2 ? 'left' : 'right';
  return `${shape}, ${row} ${column}`;
}

export async function measureInks(jpeg: Uint8Array) {
  const data = await sharp(jpeg).toColourspace('srgb').raw().toBuffer();
  let whitePixelCount = 0;
  let bluePixelCount = 0;
  let redPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 3) {
    const red = data.readUInt8(offset);
    const blue = data.readUInt8(offset + 2);
    if (red > 240 && blue > 240) whitePixelCount++;
    if (blue - red > 60) bluePixelCount++;
    if (red - blue > 60) redPixelCount++;
  }
  return { whiteShare: whitePixelCount / (data.length / 3), bluePixelCount, redPixelCount };
}
