import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/CardRow';
import { Chip } from '../../components/Chip';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { SPACE } from '../../constants/theme';

const TOPICS = [
  { name: 'keys', icon: 'finger-print-outline' },
  { name: 'proof', icon: 'shield-checkmark-outline' },
  { name: 'limits', icon: 'scale-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('info.about.title')} width="content">
      <View style={styles.introduction}>
        <Wordmark isLarge />
        <AppText isSecondary style={styles.summary}>
          {t('info.about.summary')}
        </AppText>
        {version !== undefined && (
          <Chip tone="primary" label={t('info.about.version', { version })} />
        )}
      </View>
      <CardRow>
        {TOPICS.map(({ name, icon }) => (
          <InfoCard
            key={name}
            icon={icon}
            title={t(`info.about.topics.${name}.title`)}
            text={t(`info.about.topics.${name}.text`)}
          />
        ))}
      </CardRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  summary: { maxWidth: 420, textAlign: 'center' },
});
