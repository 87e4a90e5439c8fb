import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listParticipants } from '../../../core/engine/selectors';
import type { Step } from '../../../core/schemas/route';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SPACE } from '../../constants/theme';
import { useMemberScope } from '../../hooks/useSession';
import { formatName } from '../../utils/formatNames';

interface SigningFactsProps {
  counterparty: string | null;
  senderName: string;
  /** Undefined while the route loads. */
  steps: Step[] | undefined;
}

/** What a signer checks before confirming: the counterparty, the sender, and who has approved. */
export function SigningFacts({ counterparty, senderName, steps }: SigningFactsProps) {
  const { t } = useTranslation();
  const { userId } = useMemberScope();
  const participants = listParticipants({ steps: steps ?? [] });
  const ownTurn = participants.find((turn) => turn.userId === userId && turn.state === 'pending');
  const approvers = participants.filter(({ state }) => state === 'approved');
  const names = [...new Set(approvers.map((approver) => formatName(t, approver)))].join(', ');
  return (
    <View style={styles.facts}>
      {ownTurn?.onBehalfOf && (
        <Fact
          icon="arrow-redo-outline"
          text={t('continuity.actingFor', { name: ownTurn.onBehalfOf.fullName })}
        />
      )}
      {counterparty !== null && <Fact icon="business-outline" text={counterparty} />}
      <Fact icon="paper-plane-outline" text={t('signing.facts.sender', { name: senderName })} />
      {steps && (
        <Fact
          icon={names ? 'checkmark-circle-outline' : 'ellipse-outline'}
          text={names ? t('signing.facts.approvers', { names }) : t('signing.facts.noApprovers')}
        />
      )}
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} />
      <AppText variant="small">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, columnGap: SPACE.md },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
