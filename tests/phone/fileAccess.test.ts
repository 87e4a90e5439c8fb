import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { phoneFileAccess } from '../../src/device/phone/fileAccess';
import { deleteTemporaryFiles, writeTemporaryFile } from '../../src/device/phone/temporaryFiles';

// expo-file-system's own JavaScript runs, over the in-memory native module that it ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake');
jest.mock('expo-linking', () => ({}));
jest.mock('expo-sharing', () => ({}));

const BYTES = new Uint8Array([37, 80, 68, 70, 0, 255]);
const UPLOAD_URL = 'http://127.0.0.1/files/upload';

beforeEach(() => {
  jest.mocked(activateKeepAwakeAsync).mockReset().mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockReset().mockResolvedValue();
});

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
  it('is a PUT with a content type, in a session that outlasts a locked screen', async () => {
    const startUpload = spyOnUpload();
    await uploadScan();
    expect(startUpload.mock.lastCall?.[1]).toMatchObject({
      httpMethod: 'PUT',
      sessionType: 'background',
      headers: { 'Content-Type': 'application/pdf' },
    });
  });

  it('keeps the screen awake until it ends', async () => {
    const upload = uploadScan();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await upload;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(
      ...jest.mocked(activateKeepAwakeAsync).mock.lastCall,
    );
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

  it('that is interrupted rejects, and keeps the file for Retry', async () => {
    spyOnUpload().mockRejectedValue(new Error('The network connection was lost'));
    const file = phoneFileAccess.createPdf('Scan.pdf', BYTES);
    await expect(file.upload(UPLOAD_URL, { onProgress: jest.fn() })).rejects.toThrow(
      'connection was lost',
    );
    expect(await file.readBytes()).toEqual(BYTES);
  });
});

it('deletes the copies that an earlier launch left behind', () => {
  const copies = [simulatePickedFile(), writeTemporaryFile('Act.pdf', BYTES)];
  deleteTemporaryFiles();
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});
