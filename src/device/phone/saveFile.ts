import { shareAsync } from 'expo-sharing';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { pickSaveDirectory } from './saveDirectory';
import { deleteIfExists, writeTemporaryFile } from './temporaryFiles';
import { MINUTE_MS } from '../../../core/durations';
import { showToast } from '../../stores/toastStore';
import type { SavableFile } from '../fileAccess';

/** On Android, the receiving app reads a shared file after the share sheet has closed. */
const ANDROID_SHARED_COPY_LIFETIME_MS = 10 * MINUTE_MS;

async function shareFile({ name, mimeType, bytes }: SavableFile): Promise<void> {
  const copy = writeTemporaryFile(name, bytes);
  try {
    await shareAsync(copy.uri, { mimeType });
  } finally {
    if (Platform.OS === 'ios') deleteIfExists(copy);
    else setTimeout(() => deleteIfExists(copy), ANDROID_SHARED_COPY_LIFETIME_MS);
  }
}

/** The share sheet of iOS has "Save to Files". Android's cannot save, so the user picks a directory. */
export async function saveFile(file: SavableFile): Promise<boolean> {
  if (Platform.OS === 'ios') {
    await shareFile(file);
    // `shareAsync` resolves alike for a completed share and a cancelled one.
    return false;
  }
  const saveInDirectory = await pickSaveDirectory();
  if (!saveInDirectory) return false;
  await saveInDirectory(file);
  showToast(t('phone.file.saved'), {
    label: t('phone.file.share'),
    onPress: () => void shareFile(file).catch(() => showToast(t('errors.unexpected'))),
  });
  return true;
}
