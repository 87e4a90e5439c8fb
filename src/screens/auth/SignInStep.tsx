import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SPACE } from '../../constants/theme';
import { useIsWide } from '../../hooks/useLayout';

interface SignInStepProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** At the top on a phone, where the keyboard takes the rest. A centred card in a wide window. */
export function SignInStep({ icon, title, message, children }: SignInStepProps) {
  const isWide = useIsWide();
  const Container = isWide ? Card : View;
  return (
    <Container style={[styles.step, isWide && styles.wideStep]}>
      <View style={styles.heading}>
        <IconTile icon={icon} size={56} />
        <AppText
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={1.4}
          style={styles.centered}
        >
          {title}
        </AppText>
        <AppText isSecondary style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  step: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: SPACE.lg },
  wideStep: { marginVertical: 'auto', padding: SPACE.xxl },
  heading: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.sm },
  centered: { alignSelf: 'stretch', textAlign: 'center' },
});
