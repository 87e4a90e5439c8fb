import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { WelcomeFeatures } from './WelcomeFeatures';
import { WelcomeLinks } from './WelcomeLinks';
import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { Button } from '../../components/Button';
import { Wordmark } from '../../components/Wordmark';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { useBottomPadding, useIsWide, useTopInset } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/types';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { findCodeRecipient } from '../../stores/sessionStore';

/** In a shorter window the sign-in button comes before the features, so that it is in view. */
const FULL_LAYOUT_HEIGHT = 740;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height < FULL_LAYOUT_HEIGHT * fontScale;
  const paddingTop = useTopInset() + (isWide ? SPACE.xxl : SPACE.md);
  const paddingBottom = useBottomPadding();
  const hasPendingDocument = usePreferencesStore((store) => store.pendingDocumentId !== null);

  // The system can end the app while its user fetches the code from their mail.
  useEffect(() => {
    if (findCodeRecipient()) navigation.navigate('SignIn');
  }, [navigation]);

  const introduction = (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant="display"
        color={FIXED_COLORS.onDark}
        maxFontSizeMultiplier={1.2}
        style={isWide && styles.wideHeadline}
      >
        {t('auth.welcome.title')}
      </AppText>
      <AppText color={FIXED_COLORS.onDarkSecondary}>{t('auth.welcome.message')}</AppText>
    </View>
  );
  const signInAction = (
    <View style={[styles.group, isWide && styles.wideAction]}>
      <Button
        label={t('auth.welcome.continue')}
        icon="mail-outline"
        variant="accent"
        onPress={() => navigation.navigate('SignIn')}
      />
      <AppText variant="small" color={FIXED_COLORS.onDarkSecondary} style={styles.centered}>
        {t(hasPendingDocument ? 'auth.welcome.documentHint' : 'auth.welcome.hint')}
      </AppText>
    </View>
  );

  return (
    <BrandGradient style={styles.screen}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isWide && styles.wideContent,
          { paddingTop, paddingBottom },
        ]}
      >
        <Wordmark isOnDark />
        {isWide ? (
          <View style={styles.columns}>
            <View style={styles.column}>
              {introduction}
              {signInAction}
            </View>
            <View style={styles.featurePanel}>
              <WelcomeFeatures />
            </View>
          </View>
        ) : (
          <>
            <View style={styles.stack}>
              {introduction}
              {isShort && signInAction}
              <WelcomeFeatures />
            </View>
            {!isShort && signInAction}
          </>
        )}
        <WelcomeLinks />
      </ScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACE.gutter,
    width: '100%',
    maxWidth: LAYOUT.formWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xl,
  },
  wideContent: { maxWidth: LAYOUT.contentWidth },
  stack: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl },
  columns: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.huge },
  column: { flex: 1, gap: SPACE.xxl },
  featurePanel: {
    width: 440,
    padding: SPACE.xxl,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: FIXED_COLORS.onDarkFill,
    backgroundColor: FIXED_COLORS.onDarkFaint,
  },
  group: { gap: SPACE.md },
  wideHeadline: { fontSize: 52, lineHeight: 58 },
  wideAction: { maxWidth: 340 },
  centered: { textAlign: 'center' },
});
