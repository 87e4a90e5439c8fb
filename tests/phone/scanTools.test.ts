/**
 * Skia runs as CanvasKit, through the library's own Jest setup. sharp stands in for the system's decoder.
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 */
import '@shopify/react-native-skia/jestSetup.js';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';

import { findPage, SAMPLE_SIDE } from '../../core/scan/findPage';
import { type Size, WHOLE_PHOTO } from '../../core/scan/geometry';
import { createRenderPlan, type ScanFilter } from '../../core/scan/renderPlan';
import { phoneScanTools } from '../../src/device/phone/scanTools';
import { MAX_PHOTO_SIDE } from '../../src/device/scanTools';
import { createMarkedPhoto, locateMark, measureInks } from '../support/pageImages';

const SOURCE_URI = 'file:///cache/Camera/shot.jpg';
const decoderCache = new Set<string>();
const mockFiles = new Map<string, Uint8Array>();

function mockWriteFile(name: string, bytes: Uint8Array) {
  const uri = `file:///cache/${name}`;
  mockFiles.set(uri, bytes);
  return { uri };
}

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri: string) => ({
    exists: mockFiles.has(uri),
    bytes: async () => mockFiles.get(uri),
    delete: () => mockFiles.delete(uri),
  })),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'tag' }));
jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../src/device/phone/temporaryFiles', () => ({
  ...jest.requireActual('../../src/device/phone/temporaryFiles'),
  writeTemporaryFile: mockWriteFile,
}));

/** As in expo-image's ImageLoader.swift: upright, within the given size, and cached on disk. */
async function loadImage(uri: string, { maxWidth, maxHeight } = {}) {
  decoderCache.add(uri);
  const bytes = await sharp(mockFiles.get(uri))
    .autoOrient()
    .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
  return { bytes, release: jest.fn() };
}

function createManipulatorContext({ bytes }: { bytes: Buffer }) {
  const pipeline = sharp(bytes);
  const context = {
    release: jest.fn(),
    resize(size: Size) {
      pipeline.resize(size);
      return context;
    },
    async renderAsync() {
      const { data, info } = await pipeline
        .clone()
        .jpeg({ quality: 92 })
        .toBuffer({ resolveWithObject: true });
      return {
        ...info,
        release: jest.fn(),
        saveAsync: async ({ compress }) => mockWriteFile(`copy-${compress}.jpg`, data),
      };
    },
  };
  return context;
}

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext);
  jest.mocked(Image.loadAsync).mockImplementation(loadImage);
  jest.mocked(Image.clearDiskCache).mockImplementation(async () => decoderCache.clear());
  const { Data, Surface } = jest.requireMock('@shopify/react-native-skia').Skia;
  // Every test runs as on a locked iPhone, where a GPU surface drops what is drawn on it (Shopify/react-native-skia#3695).
  jest.spyOn(Surface, 'MakeOffscreen').mockImplementation((width, height) =>
    Object.assign(Surface.Make(width, height), {
      getCanvas: () => Surface.Make(1, 1).getCanvas(),
    }),
  );
  jest.spyOn(Data, 'fromURI').mockImplementation(async (uri) => Data.fromBytes(mockFiles.get(uri)));
});

/** A signed and stamped page in perspective, half in shadow. `createPhoto` is too slow in Jest's sandbox. */
function drawShadowedPhoto(): Promise<Buffer> {
  const svg = `<svg width="450" height="600" fill="none" stroke-width="4">
    <rect width="450" height="600" fill="#964"/>
    <path d="M110 70L360 90L400 530L50 510Z" fill="#eed"/>
    <path d="M100 450q30-80 40-20t60-10" stroke="#3550b8"/>
    <circle cx="290" cy="420" r="35" stroke="#d0606a"/>
    <rect y="300" width="450" height="300" fill="#000" opacity="0.4"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function scanPhoto(jpeg: Uint8Array, filter: ScanFilter): Promise<Buffer> {
  mockFiles.set(SOURCE_URI, jpeg);
  const photo = await phoneScanTools.importPhoto(SOURCE_URI, SAMPLE_SIDE);
  const plan = createRenderPlan(photo, {
    corners: findPage(photo.sample) ?? WHOLE_PHOTO,
    quarterTurns: 0,
    filter,
  });
  const { uri } = await phoneScanTools.renderPage(photo, plan);
  return Buffer.from(await phoneScanTools.readImage(uri));
}

it('turns a shadowed photo into a white page that keeps blue ink and a red stamp', async () => {
  const inks = await measureInks(await scanPhoto(await drawShadowedPhoto(), 'color'));
  expect(inks.whiteShare).toBeGreaterThan(0.9);
  expect(inks.bluePixelCount).toBeGreaterThan(100);
  expect(inks.redPixelCount).toBeGreaterThan(100);
});

it('removes all color in the document filter', async () => {
  const inks = await measureInks(await scanPhoto(await drawShadowedPhoto(), 'document'));
  expect(inks).toMatchObject({ bluePixelCount: 0, redPixelCount: 0 });
});

it('gives an upright page for a photo with EXIF orientation 6', async () => {
  const page = await scanPhoto(await createMarkedPhoto({ orientation: 6 }), 'original');
  expect(await locateMark(page)).toBe('portrait, top right');
});

it('never decodes all the pixels of an oversized photo', async () => {
  const size = { width: 16_320, height: 400 };
  const photo = sharp({ create: { ...size, channels: 3, background: 'white' } });
  mockFiles.set(SOURCE_URI, await photo.jpeg().toBuffer());
  await phoneScanTools.importPhoto(SOURCE_URI, SAMPLE_SIDE);
  const [decoded] = jest.mocked(ImageManipulator.manipulate).mock.lastCall;
  expect((await sharp(decoded.bytes).metadata()).width).toBeLessThanOrEqual(MAX_PHOTO_SIDE);
});

it("leaves no copy of a photo in the decoder's cache", async () => {
  await scanPhoto(await createMarkedPhoto(), 'original');
  expect(decoderCache.size).toBe(0);
});

it("never deletes a photo outside the app's cache", () => {
  mockFiles.set('file:///media/photo.jpg', new Uint8Array());
  phoneScanTools.deleteImage('file:///media/photo.jpg');
  expect(mockFiles.size).toBe(1);
});
