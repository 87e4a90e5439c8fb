import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { LiveText } from '../../components/LiveText';
import { DARK_THEME, FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useTopInset } from '../../hooks/useLayout';

const SIDE_PANEL_WIDTH = 360;

interface ScannerLayoutProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Under the picture, or beside it in a landscape window. They scroll if they do not fit. */
  controls?: ReactNode;
  /** The main actions, which stay in view. */
  footer: ReactNode;
  onBack: () => void;
  children: ReactNode;
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** The frame of each step of the scanner. It is dark in both themes, so that the paper stands out. */
export function ScannerLayout({
  title,
  subtitle,
  actions,
  controls,
  footer,
  onBack,
  children,
}: ScannerLayoutProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  const topInset = useTopInset();
  const { bottom: bottomInset } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, isLandscape && styles.landscape, { paddingTop: topInset }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.filled}>
        <View style={styles.header}>
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            variant="onDark"
            onPress={onBack}
          />
          <View style={styles.filled}>
            <LiveText
              role="heading"

              variant="section"
              color={FIXED_COLORS.onDark}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </LiveText>
            {subtitle !== undefined && (
              <LiveText
                variant="caption"
                color={FIXED_COLORS.onDarkSecondary}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </LiveText>
            )}
          </View>
          {actions}
        </View>
        <View style={styles.stage}>{children}</View>
      </View>
      <View
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { paddingBottom: bottomInset },
        ]}
      >
        {controls ? (
          <ScrollView contentContainerStyle={styles.controls}>{controls}</ScrollView>
        ) : null}
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.cameraBackground },
  landscape: { flexDirection: 'row' },
  filled: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  stage: { flex: 1, overflow: 'hidden' },
  panel: { backgroundColor: DARK_THEME.colors.surface },
  bottomPanel: {
    maxHeight: '55%',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  sidePanel: { width: SIDE_PANEL_WIDTH, justifyContent: 'flex-end' },
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
