import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';
import { TwoColumns } from '../../components/TwoColumns';

const TOPICS = [
  { name: 'contact', icon: 'person-outline' },
  { name: 'details', icon: 'card-outline' },
  { name: 'documents', icon: 'document-text-outline' },
  { name: 'signatures', icon: 'finger-print-outline' },
  { name: 'device', icon: 'phone-portrait-outline' },
  { name: 'crashes', icon: 'bug-outline' },
  { name: 'processors', icon: 'server-outline' },
  { name: 'rights', icon: 'hand-left-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const cards = TOPICS.map(({ name, icon }) => (
    <InfoCard
      key={name}
      icon={icon}
      title={t(`info.privacy.topics.${name}.title`)}
      text={t(`info.privacy.topics.${name}.text`)}
    />
  ));
  const middleIndex = cards.length / 2;
  return (
    <Screen title={t('info.privacy.title')} width="content">
      <AppText>{t('info.privacy.summary')}</AppText>
      <TwoColumns first={cards.slice(0, middleIndex)} second={cards.slice(middleIndex)} />
    </Screen>
  );
}
