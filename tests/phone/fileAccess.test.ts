import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  deleteTemporaryFiles,
  phoneFileAccess,
  writeTemporaryFile,
} from '../../src/device/phone/fileAccess';

// expo-file-system's own JavaScript runs, over the in-memory native module that it ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([37, 80, 68, 70, 0, 255]);
const UPLOAD_URL = 'http://127.0.0.1/files/upload';

afterEach(() => void jest.restoreAllMocks());

function simulatePickedFile(): File {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.pdf');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(BYTES);
  const asset = { uri: copy.uri, name: 'Contract.pdf', size: null, mimeType: null };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return copy;
}

function spyOnUpload() {
  return jest.spyOn(File.prototype, 'upload');
}

function uploadScan(onProgress = jest.fn()) {
  return phoneFileAccess.createPdf('Scan.pdf', BYTES).upload(UPLOAD_URL, { onProgress });
}

describe('picking a PDF', () => {
  it('gives no file when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneFileAccess.pickPdfs({ isMultiple: true })).toEqual([]);
  });

  it('measures the cached copy when the picker reports no size or type', async () => {
    simulatePickedFile();
    const [file] = await phoneFileAccess.pickPdfs({ isMultiple: false });
    expect(file).toMatchObject({
      name: 'Contract.pdf',
      byteCount: BYTES.length,
    });
  });

  it('deletes the cached copy on release, which is safe to repeat', async () => {
    const copy = simulatePickedFile();
    const [file] = await phoneFileAccess.pickPdfs({ isMultiple: false });
    file?.release();
    file?.release();
    expect(copy.exists).toBe(false);
  });
});

describe('an upload', () => {
  it('is a foreground PUT with a content type', async () => {
    const startUpload = spyOnUpload();
    await uploadScan();
    expect(startUpload.mock.lastCall?.[1]).toMatchObject({
      httpMethod: 'PUT',
      sessionType: 'foreground',
      headers: { 'Content-Type': 'application/pdf' },
    });
  });

  it('reports its progress as a fraction', async () => {
    const onProgress = jest.fn();
    await uploadScan(onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('passes on the status and body of a refusal', async () => {
    const refusal = { status: 400, body: '{"code":"pdf_password"}' };
    spyOnUpload().mockResolvedValue(refusal);
    expect(await uploadScan()).toEqual(refusal);
  });

  it('that breaks off rejects, and keeps the file for Retry', async () => {
    spyOnUpload().mockRejectedValue(new Error('The network connection was lost'));
    const file = phoneFileAccess.createPdf('Scan.pdf', BYTES);
    await expect(file.upload(UPLOAD_URL, { onProgress: jest.fn() })).rejects.toThrow(
      'connection was lost',
    );
    expect(await file.readBytes()).toEqual(BYTES);
  });
});

describe('saving a file', () => {
  it.each(['Акт сверки №7 (копия).pdf', 'Invoice #7, 100% paid.pdf'])(
    'shares its bytes under the name %s',
    async (name) => {
      await phoneFileAccess.saveFile({ name, mimeType: 'application/pdf', bytes: BYTES });
      const [uri] = jest.mocked(shareAsync).mock.lastCall;
      expect(decodeURIComponent(new URL(uri).pathname).split('/').at(-1)).toBe(name);
      expect(await new File(uri).bytes()).toEqual(BYTES);
    },
  );

  it('escapes the characters that Android rejects in a file URI', async () => {
    const name = 'Lease [final] v^2.pdf';
    await phoneFileAccess.saveFile({ name, mimeType: 'application/pdf', bytes: BYTES });
    expect(jest.mocked(shareAsync).mock.lastCall[0]).toMatch(/\/Lease%20%5Bfinal%5D%20v%5E2\.pdf$/);
  });

  it('names the cause when the device has no space left', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    const saving = phoneFileAccess.saveFile({
      name: 'Act.pdf',
      mimeType: 'application/pdf',
      bytes: BYTES,
    });
    await expect(saving).rejects.toMatchObject({ messageKey: 'viewer.storageFailed' });
  });
});

it('deletes the copies that an earlier launch left behind', () => {
  const copies = [simulatePickedFile(), writeTemporaryFile('Act.pdf', BYTES)];
  deleteTemporaryFiles();
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});
