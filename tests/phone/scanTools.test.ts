/**
 * Skia runs as CanvasKit, through the library's own Jest setup. sharp stands in for the system's decoder.
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 */
import '@shopify/react-native-skia/jestSetup.js';

import { beforeEach, expect, it, jest } from '@jest/globals';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';

import { findPage, SAMPLE_SIDE } from '../../core/scan/findPage';
import { type Size, WHOLE_PHOTO } from '../../core/scan/geometry';
import { createRenderPlan, type ScanFilter } from '../../core/scan/renderPlan';
import { phoneScanTools } from '../../src/device/phone/scanTools';
import { createMarkedPhoto, locateMark, measureInks } from '../support/pageImages';

const SOURCE_URI = 'file:///cache/Camera/shot.jpg';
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
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../src/device/phone/fileAccess', () => ({ writeTemporaryFile: mockWriteFile }));

function createManipulatorContext(uri: string) {
  const pipeline = sharp(mockFiles.get(uri)).autoOrient();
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
  const { Data } = jest.requireMock('@shopify/react-native-skia').Skia;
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

it("deletes the camera's file once it is imported", async () => {
  await scanPhoto(await createMarkedPhoto(), 'original');
  expect(mockFiles.has(SOURCE_URI)).toBe(false);
});

it("never deletes a photo outside the app's cache", () => {
  mockFiles.set('file:///media/photo.jpg', new Uint8Array());
  phoneScanTools.deleteImage('file:///media/photo.jpg');
  expect(mockFiles.size).toBe(1);
});
