import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Language, languageSchema } from '../../../core/schemas/fields';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { SegmentedButtons } from '../../components/SegmentedButtons';
import { SwitchRow } from '../../components/SwitchRow';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { SPACE } from '../../constants/theme';
import { useUserSettingsUpdate } from '../../hooks/account/useUserSettingsUpdate';
import { useSession } from '../../hooks/useSession';
import { getLanguage } from '../../locales/i18n';
import { type ThemePreference, usePreferencesStore } from '../../stores/preferencesStore';
import { useSessionStore } from '../../stores/sessionStore';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function PreferencesSection() {
  const { t } = useTranslation();
  const { user } = useSession();
  const selectedTheme = usePreferencesStore((store) => store.theme);
  const languageUpdate = useUserSettingsUpdate();
  const noticeUpdate = useUserSettingsUpdate();

  function selectLanguage(language: Language): void {
    useSessionStore.setState({ unsavedLanguage: null });
    languageUpdate.run({ language });
  }

  return (
    <Section title={t('account.sections.preferences')}>
      <Card isList>
        <Preference
          label={t('account.preferences.language')}
          options={languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={getLanguage()}
          needsConnection
          onChange={selectLanguage}
        />
        <Divider />
        <Preference
          label={t('account.preferences.theme')}
          options={THEMES.map((value) => ({
            value,
            label: t(`account.preferences.themes.${value}`),
          }))}
          value={selectedTheme}
          onChange={(theme) => usePreferencesStore.setState({ theme })}
        />
        <Divider />
        <SwitchRow
          title={t('account.preferences.emailNotices')}
          subtitle={t('account.preferences.emailNoticesHint')}
          needsConnection
          value={user.emailNoticesEnabled}
          onChange={(emailNoticesEnabled) => noticeUpdate.run({ emailNoticesEnabled })}
        />
      </Card>
    </Section>
  );
}

function Preference<Value extends string>(props: ComponentProps<typeof SegmentedButtons<Value>>) {
  return (
    <View style={styles.preference}>
      <AppText variant="strong">{props.label}</AppText>
      <SegmentedButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  preference: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md },
});
