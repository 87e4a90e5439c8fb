import './support/nativeModules';

import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { expectScreenWithText, launchApp, listBareStrings, pressControl } from './support/app';
import { COORDINATOR, DRAFT, readStoredFile, SIGNER } from './support/recordedData';
import { writeTemporaryFile } from '../../src/device/phone/temporaryFiles';

const TITLE = 'Supply contract';

function simulatePickedPdf(): void {
  const { uri, name } = writeTemporaryFile(`${TITLE}.pdf`, readStoredFile(DRAFT.file.fileId));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri, name }] });
}

async function openFromInboxOf({ userId }: { userId: string }): Promise<void> {
  screen.unmount();
  await launchApp('', userId);
  await pressControl(TITLE);
}

it('takes a PDF through upload, route, approval, signature and verification', async () => {
  await launchApp('new');
  simulatePickedPdf();
  await pressControl('Upload PDF');
  await pressControl('Continue');
  await pressControl('Add coordinator');
  await pressControl(COORDINATOR.fullName);
  await pressControl('Add signer');
  await pressControl(SIGNER.fullName);
  await pressControl('Send');
  expect((await screen.findAllByLabelText('Under review')).at(-1)).toBeEnabled();
  expect(listBareStrings()).toEqual([]);

  await openFromInboxOf(COORDINATOR);
  await pressControl('Approve');
  await expectScreenWithText('Approve this document?');
  await pressControl('Approve');
  await expectScreenWithText('Your approval is recorded');

  await openFromInboxOf(SIGNER);
  await pressControl('Sign');
  await expectScreenWithText(/checked just now/);
  await pressControl('Sign document');
  await expectScreenWithText('Your signature is recorded');

  await pressControl('More actions');
  await pressControl('Verify');
  expect(await screen.findByText('All signatures are valid')).toBeOnTheScreen();
});
