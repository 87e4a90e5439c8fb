import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, expectScreenWithText, launchApp, pressControl } from './support/app';
import { storeInterruptedScan, writePhoto } from './support/camera';
import { SIGNER } from './support/recordedData';
import { phoneScanTools } from '../../src/device/phone/scanTools';
import { listFiles } from '../../src/device/phone/temporaryFiles';
import { signOutUser } from '../../src/services/authService';

const OFFER_TITLE = 'You have an unfinished scan';
/** The start of a 30×40 JPEG, which is all that pdf-lib reads of one. */
const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, 40, 0, 30, 3);

// scanTools.test.ts covers the pixel work.
beforeEach(() => {
  jest.spyOn(phoneScanTools, 'importPhoto').mockImplementation(async (sourceUri) => ({
    width: 30,
    height: 40,
    uri: writePhoto('ImageManipulator', await new File(sourceUri).bytes()),
    previewUri: writePhoto('ImageManipulator'),
    sample: { width: 3, height: 4, data: new Uint8Array(48) },
  }));
  jest.spyOn(phoneScanTools, 'renderPage').mockImplementation(async () => ({
    uri: writePhoto('documents', JPEG_HEADER),
    thumbnailUri: writePhoto('documents'),
  }));
});

async function scanTwoPages(): Promise<void> {
  await launchApp('scan?title=Lease');
  await pressControl('Take photo');
  await pressControl('Take photo');
  await screen.findByLabelText(/^Edit page 2/);
}

async function restartApp(): Promise<void> {
  screen.unmount();
  await advanceTime(0);
  await launchApp('');
}

it('announces each new page to screen readers', async () => {
  await scanTwoPages();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 pages');
});

it('renders the review of a page', async () => {
  await scanTwoPages();
  await pressControl(/^Edit page 2/);
  await expectScreenWithText('Page 2 of 2');
});

it('renders the crop editor', async () => {
  await scanTwoPages();
  await pressControl(/^Edit page 1/);
  await pressControl('Crop');
  await expectScreenWithText('Top left corner');
});

describe('after the app is killed', () => {
  it('the scan is saved under the title that it was started with', async () => {
    await scanTwoPages();
    await restartApp();
    await pressControl('Continue the scan');
    await screen.findByLabelText(/^Edit page 2/);
    await pressControl('Done');
    expect(await screen.findByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
  });

  it("a page's edits are kept", async () => {
    await scanTwoPages();
    await pressControl(/^Edit page 1/);
    await pressControl('Crop');
    await pressControl('Apply');
    await restartApp();
    await pressControl('Continue the scan');
    expect(await screen.findByLabelText('Edit page 2, not cropped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Edit page 1')).toBeOnTheScreen();
  });

  it('a photo that was still being processed is kept', async () => {
    jest.mocked(phoneScanTools.importPhoto).mockReturnValueOnce(new Promise(jest.fn()));
    await launchApp('scan');
    await pressControl('Take photo');
    await restartApp();
    await pressControl('Continue the scan');
    expect(await screen.findByLabelText(/^Edit page 1/)).toBeOnTheScreen();
  });

  it('a postponed scan is offered again', async () => {
    storeInterruptedScan();
    await launchApp('');
    await pressControl('Later');
    await restartApp();
    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('the scan is not offered to another person', async () => {
    storeInterruptedScan();
    await launchApp('', SIGNER.userId);
    await screen.findByText('Needs my action');
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('a stored scan is erased', () => {
  it('by its upload', async () => {
    await scanTwoPages();
    await pressControl('Done');
    await screen.findByRole('heading', { name: 'Lease' });
    expect(listFiles(new Directory(Paths.cache, 'scans'))).toHaveLength(0);
  });

  it('when the scanner is left', async () => {
    await scanTwoPages();
    await pressControl('Back');
    await pressControl('Discard');
    expect(listFiles(Paths.cache).map(({ uri }) => uri)).toEqual([]);
  });

  it('when its last page is deleted', async () => {
    storeInterruptedScan();
    await launchApp('');
    await pressControl('Continue the scan');
    await pressControl(/^Edit page 1/);
    await pressControl('Delete page');
    await expectScreenWithText('Delete page 1?');
    await pressControl('Delete');
    expect(listFiles(Paths.cache).map(({ uri }) => uri)).toEqual([]);
  });

  it('when its offer is declined', async () => {
    const photo = storeInterruptedScan();
    await launchApp('');
    await pressControl('Discard the scan');
    expect(photo.exists).toBe(false);
  });

  it('at sign-out', async () => {
    storeInterruptedScan();
    await launchApp('');
    await screen.findByText(OFFER_TITLE);
    await act(() => signOutUser());
    expect(listFiles(Paths.cache).map(({ uri }) => uri)).toEqual([]);
  });
});
