import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/CardRow';
import { InfoCard } from '../../components/InfoCard';
import { Screen } from '../../components/Screen';

const TOPIC_ROWS = [
  [
    { name: 'contact', icon: 'person-outline' },
    { name: 'details', icon: 'card-outline' },
  ],
  [
    { name: 'documents', icon: 'document-text-outline' },
    { name: 'signatures', icon: 'finger-print-outline' },
  ],
  [
    { name: 'device', icon: 'phone-portrait-outline' },
    { name: 'crashes', icon: 'bug-outline' },
  ],
  [
    { name: 'processors', icon: 'server-outline' },
    { name: 'rights', icon: 'hand-left-outline' },
  ],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('info.privacy.title')} width="content">
      <AppText>{t('info.privacy.summary')}</AppText>
      {TOPIC_ROWS.map((topics) => (
        <CardRow key={topics[0].name}>
          {topics.map(({ name, icon }) => (
            <InfoCard
              key={name}
              icon={icon}
              title={t(`info.privacy.topics.${name}.title`)}
              text={t(`info.privacy.topics.${name}.text`)}
            />
          ))}
        </CardRow>
      ))}
    </Screen>
  );
}
