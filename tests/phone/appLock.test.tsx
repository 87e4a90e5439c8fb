import './support/nativeModules';

import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { advanceTime, expectScreenWithText, launchApp, pressControl } from './support/app';
import { emitAppState } from './support/systemEvents';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/durations';
import { usePreferencesStore } from '../../src/stores/preferencesStore';

const LOCK_TITLE = 'Quillane is locked';

function cancelPrompts(): void {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
}

async function launchWithLock(): Promise<void> {
  usePreferencesStore.setState({ isAppLockEnabled: true });
  await launchApp('security');
}

/** Unlocks the app. Every later prompt is cancelled. */
async function launchAndUnlock(): Promise<void> {
  await launchWithLock();
  await screen.findByText('Sessions');
  cancelPrompts();
}

/** A suspended app runs no timers (RCTTiming.mm), so only the clock moves. */
async function leaveApp(durationMs: number): Promise<void> {
  act(() => emitAppState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => emitAppState('active'));
  await advanceTime(0);
}

it('hides the app in the app switcher, with no setting', async () => {
  await launchApp('security');
  await screen.findByText('Sessions');
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

describe('the setting', () => {
  it('turns the lock on', async () => {
    await launchApp('security');
    await pressControl('App lock');
    cancelPrompts();
    await leaveApp(MINUTE_MS);
    await expectScreenWithText(LOCK_TITLE);
  });

  it('is off at first', async () => {
    await launchApp('security');
    await screen.findByText('Sessions');
    await leaveApp(HOUR_MS);
    expect(authenticateAsync).not.toHaveBeenCalled();
  });

  it('needs a screen lock', async () => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
    await launchApp('security');
    await pressControl('App lock');
    await expectScreenWithText(/needs a screen lock/);
  });

  it("stays on without the owner's confirmation", async () => {
    await launchAndUnlock();
    await pressControl('App lock');
    expect(screen.getByRole('switch')).toBeChecked();
  });
});

describe('the lock', () => {
  it('hides the screen at launch', async () => {
    cancelPrompts();
    await launchWithLock();
    await screen.findByText('Sessions', { includeHiddenElements: true });
    expect(screen.queryByText('Sessions')).toBeNull();
  });

  it('hides an open sheet, which is still there after Unlock', async () => {
    await launchAndUnlock();
    await pressControl('Delete my account');
    await leaveApp(MINUTE_MS);
    expect(screen.queryByText('Delete for good')).toBeNull();

    await advanceTime(SECOND_MS);
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
    await pressControl('Unlock');
    expect(await screen.findByText('Delete for good')).toBeOnTheScreen();
  });

  it('covers the screen before the app returns', async () => {
    await launchAndUnlock();
    act(() => emitAppState('background'));
    expect(screen.queryByText('Sessions')).toBeNull();
  });

  it('asks nothing after a short visit to a picker', async () => {
    await launchAndUnlock();
    await leaveApp(20 * SECOND_MS);
    expect(screen.getByText('Sessions')).toBeOnTheScreen();
  });

  it('engages when the clock has been set back', async () => {
    await launchAndUnlock();
    await leaveApp(-HOUR_MS);
    await expectScreenWithText(LOCK_TITLE);
  });

  it("opens when the phone's screen lock has been removed", async () => {
    cancelPrompts();
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
    await launchWithLock();
    expect(await screen.findByText('Sessions')).toBeOnTheScreen();
  });
});
