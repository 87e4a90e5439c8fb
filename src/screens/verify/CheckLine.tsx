import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { Appearance } from '../../constants/documentAppearance';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

type CheckOutcome = 'passed' | 'failed' | 'skipped';

const OUTCOME_APPEARANCE: Record<CheckOutcome, Appearance> = {
  passed: { tone: 'success', icon: 'checkmark-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
  skipped: { tone: 'neutral', icon: 'remove-circle-outline' },
};

export function toCheckOutcome(hasPassed: boolean): 'passed' | 'failed' {
  return hasPassed ? 'passed' : 'failed';
}

interface CheckLineProps {
  outcome: CheckOutcome;
  /** States the outcome in words, because the icon is decorative. */
  text: string;
  detail?: string;
}

export function CheckLine({ outcome, text, detail }: CheckLineProps) {
  const { tone, icon } = OUTCOME_APPEARANCE[outcome];
  const color = useTheme().tones[tone].text;
  const hasFailed = outcome === 'failed';
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.text}>
        <AppText variant={hasFailed ? 'label' : 'small'} color={hasFailed ? color : undefined}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" isSecondary>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1 },
});
