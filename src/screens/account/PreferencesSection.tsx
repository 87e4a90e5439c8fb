import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { languageSchema } from '../../../core/schemas/fields';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillGroup } from '../../components/PillGroup';
import { Section } from '../../components/Section';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { SPACE } from '../../constants/theme';
import { useUserSettingsUpdate } from '../../hooks/account/useUserSettingsUpdate';
import { useSession } from '../../hooks/useSession';
import { getLanguage } from '../../locales/i18n';
import { type ThemePreference, usePreferencesStore } from '../../stores/preferencesStore';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function PreferencesSection() {
  const { t } = useTranslation();
  const { user } = useSession();
  const selectedTheme = usePreferencesStore((store) => store.theme);
  const settingsUpdate = useUserSettingsUpdate();

  return (
    <Section title={t('account.sections.preferences')}>
      <Card style={styles.card}>
        <Preference
          label={t('account.preferences.language')}
          options={languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={getLanguage()}
          onChange={(language) => settingsUpdate.run({ language })}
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
        <Preference
          label={t('account.preferences.emailNotices')}
          hint={t('account.preferences.emailNoticesHint')}
          options={[
            { value: true, label: t('account.preferences.on') },
            { value: false, label: t('account.preferences.off') },
          ]}
          value={user.emailNoticesEnabled}
          onChange={(emailNoticesEnabled) => settingsUpdate.run({ emailNoticesEnabled })}
        />
      </Card>
    </Section>
  );
}

function Preference<Value>({
  hint,
  ...props
}: ComponentProps<typeof PillGroup<Value>> & { hint?: string }) {
  return (
    <View style={styles.preference}>
      <View>
        <AppText variant="strong">{props.label}</AppText>
        {hint !== undefined && (
          <AppText variant="small" isSecondary>
            {hint}
          </AppText>
        )}
      </View>
      <PillGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg }, preference: { gap: SPACE.sm } });
