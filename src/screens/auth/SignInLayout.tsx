import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WelcomeFeatures } from './WelcomeFeatures';
import { BrandGradient } from '../../components/BrandGradient';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';

/** The frame of the sign-in screens. A wide window keeps the brand and the features beside the form. */
export function SignInLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View style={styles.row}>
      {isWide && (
        <BrandGradient style={styles.panel}>
          <Wordmark isOnDark isLarge />
          <WelcomeFeatures />
        </BrandGradient>
      )}
      <Screen title={t('auth.signIn')}>{children}</Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  panel: { width: 420, justifyContent: 'center', gap: SPACE.huge, padding: SPACE.huge },
});
