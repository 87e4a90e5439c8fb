import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Android takes its snapshot before JavaScript can react, so it needs FLAG_SECURE, which also blocks screenshots. */
export async function hideContentInAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  // The library ignores a repeated request, but the window of a new activity lacks the flag.
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}
