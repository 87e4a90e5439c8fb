import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FieldError } from './FieldError';
import { Wordmark } from './Wordmark';
import { SPACE } from '../constants/theme';
import type { Action } from '../hooks/useAction';
import { useAppLock } from '../hooks/useAppLock';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { createStylesHook, useTheme } from '../hooks/useTheme';

/** Covers `children` while the app is locked. They stay mounted, so no input or upload is lost. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isLocked, isCovered, unlock } = useAppLock();
  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <ScrollView style={styles.cover} contentContainerStyle={styles.coverContent}>
          <Wordmark />
          {isLocked && <UnlockPrompt unlock={unlock} />}
        </ScrollView>
      )}
    </>
  );
}

function UnlockPrompt({ unlock }: { unlock: Action }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const getErrorMessage = useErrorMessage();

  const startUnlock = useEffectEvent(() => unlock.run());
  useEffect(() => {
    Keyboard.dismiss();
    startUnlock();
  }, []);

  // Back would otherwise act on the covered screen.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        icon="lock-closed-outline"
        title={t('phone.lock.title')}
        message={t('phone.lock.message')}
      >
        {unlock.error && <FieldError message={getErrorMessage(unlock.error)} />}
        <Button
          label={t('phone.lock.unlock')}
          icon="finger-print"
          isBusy={unlock.isBusy}
          onPress={unlock.run}
        />
      </EmptyState>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  coverContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.huge,
  },
}));
