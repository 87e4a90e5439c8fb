import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TwoColumns } from '../../components/TwoColumns';
import { SPACE } from '../../constants/theme';

const TOPIC_GROUPS = {
  documents: ['send', 'roles', 'stuck', 'savedRoutes', 'files', 'changes', 'search', 'government'],
  signing: ['sign', 'marks', 'batch', 'lostDevice', 'proof', 'fileChanged'],
  account: ['code', 'invite', 'guests', 'away', 'access', 'offline'],
} as const;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('info.help.title')} width="content">
      <TwoColumns
        first={<TopicGroup name="documents" />}
        second={
          <>
            <TopicGroup name="signing" />
            <TopicGroup name="account" />
          </>
        }
      />
    </Screen>
  );
}

function TopicGroup({ name }: { name: keyof typeof TOPIC_GROUPS }) {
  const { t } = useTranslation();
  return (
    <Section title={t(`info.help.groups.${name}`)}>
      <Card isList>
        {TOPIC_GROUPS[name].map((topic, index) => (
          <Fragment key={topic}>
            {index > 0 && <Divider horizontalInset />}
            <HelpTopic
              question={t(`info.help.topics.${topic}.question`)}
              answer={t(`info.help.topics.${topic}.answer`)}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function HelpTopic({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText isSecondary style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { padding: SPACE.lg, paddingTop: SPACE.xs },
});
