import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { ScreenBody } from './ScreenBody';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { useScreenOffset, useTopInset } from '../hooks/useLayout';
import { createStylesHook } from '../hooks/useTheme';

interface HeroScreenProps {
  title: string;
  subtitle?: string;
  /** Buttons beside the title, in the `onDark` or `accent` variant. */
  actions?: ReactNode;
  /** Shown below the title, on the gradient. */
  headerContent?: ReactNode;
  isScrollable?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of a top-level screen, such as a tab: a gradient header and no Back button. */
export function HeroScreen({
  title,
  subtitle,
  actions,
  headerContent,
  isScrollable = true,
  maxWidth = LAYOUT.contentWidth,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const topInset = useTopInset();
  const screenOffset = useScreenOffset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenOffset}
      style={styles.screen}
    >
      <BrandGradient style={[styles.header, { paddingTop: topInset }]}>
        <View style={[styles.headerColumn, { maxWidth }]}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="headline"
                color={FIXED_COLORS.onDark}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText
                  variant="small"
                  color={FIXED_COLORS.onDarkSecondary}
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                >
                  {subtitle}
                </AppText>
              )}
            </View>
            {actions}
          </View>
          {headerContent}
        </View>
      </BrandGradient>
      <ScreenBody isScrollable={isScrollable} maxWidth={maxWidth}>
        {children}
      </ScreenBody>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { borderBottomLeftRadius: RADIUS.header, borderBottomRightRadius: RADIUS.header },
  headerColumn: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xl,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  titles: { flex: 1, gap: 2 },
}));
