import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Touchable } from '../../components/Touchable';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';
import { INFO_PAGES } from '../info/infoPages';

const LINKS = [
  ...INFO_PAGES,
  { screen: 'CheckCopy', titleKey: 'exporting.check.copyTitle' },
] as const;

export function WelcomeLinks() {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const otherLanguage = i18n.language === 'ru' ? 'en' : 'ru';

  function switchLanguage(): void {
    usePreferencesStore.setState({ language: otherLanguage });
    useSessionStore.setState({ unsavedLanguage: otherLanguage });
  }

  return (
    <View style={styles.links}>
      {LINKS.map(({ screen, titleKey }) => (
        <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.link}>
          <AppText variant="label" color={FIXED_COLORS.onDarkSecondary}>
            {t(titleKey)}
          </AppText>
        </Touchable>
      ))}
      <Button
        label={LANGUAGE_NAMES[otherLanguage]}
        icon="globe-outline"
        variant="onDark"
        isCompact
        onPress={switchLanguage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.xs },
  link: {
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
