import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';

const FEATURES = [
  { name: 'upload', icon: 'scan-outline' },
  { name: 'route', icon: 'people-outline' },
  { name: 'sign', icon: 'finger-print-outline' },
  { name: 'verify', icon: 'shield-checkmark-outline' },
] as const;

/** What the app does, drawn as the timeline of one document. */
export function WelcomeFeatures() {
  const { t } = useTranslation();
  return (
    <View role="list">
      {FEATURES.map(({ name, icon }, index) => {
        const isLast = index === FEATURES.length - 1;
        return (
          <View key={name} role="listitem" style={styles.feature}>
            <View style={styles.track}>
              <View style={styles.tile}>
                <Icon
                  name={icon}
                  size={22}
                  color={isLast ? FIXED_COLORS.accent : FIXED_COLORS.onDark}
                />
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <AppText variant="strong" color={FIXED_COLORS.onDark}>
                {t(`auth.welcome.features.${name}.title`)}
              </AppText>
              <AppText variant="small" color={FIXED_COLORS.onDarkSecondary}>
                {t(`auth.welcome.features.${name}.text`)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', gap: SPACE.lg },
  track: { alignItems: 'center' },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: FIXED_COLORS.onDarkFill,
  },
  line: { flex: 1, width: 2, backgroundColor: FIXED_COLORS.onDarkFill },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACE.xl },
});
