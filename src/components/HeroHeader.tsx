import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../constants/theme';
import { useIsWide, useTopInset } from '../hooks/useLayout';

const COLLAPSE_DURATION_MS = 200;
const COLLAPSED_TITLE_SCALE = 0.8;
/** Fits three lines of the subtitle at its largest font scale. */
const MAX_COLLAPSIBLE_HEIGHT = 96;

export interface HeroHeaderProps {
  title: string;
  subtitle?: string;
  /** Beside the title: an `AddButton`, or buttons in the `onDark` variant. */
  actions?: ReactNode;
  /** Stays visible in a collapsed header. Below the title, or beside it in a wide window. */
  headerContent?: ReactNode;
  /** One row, placed like `headerContent`, that collapses with the subtitle. */
  summary?: ReactNode;
  maxWidth?: number;
}

export function HeroHeader({
  title,
  subtitle,
  actions,
  headerContent,
  summary,
  maxWidth,
  isCollapsed,
}: HeroHeaderProps & { isCollapsed: boolean }) {
  const isWide = useIsWide();
  const topInset = useTopInset();
  const expansion = useDerivedValue(() =>
    withTiming(isCollapsed ? 0 : 1, { duration: COLLAPSE_DURATION_MS }),
  );
  const columnStyle = useAnimatedStyle(() => {
    const padding = SPACE.xs + SPACE.sm * expansion.value;
    return { paddingTop: padding, paddingBottom: padding };
  });
  const titleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: COLLAPSED_TITLE_SCALE + (1 - COLLAPSED_TITLE_SCALE) * expansion.value }],
  }));
  const collapsibleStyle = useAnimatedStyle(() => ({
    maxHeight: MAX_COLLAPSIBLE_HEIGHT * expansion.value,
    opacity: expansion.value,
  }));

  return (
    <BrandGradient style={[styles.header, { paddingTop: topInset }]}>
      <Animated.View style={[styles.column, { maxWidth }, columnStyle]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <Animated.View style={[styles.title, titleStyle]}>
              <AppText
                role="heading"
                variant="headline"
                color={FIXED_COLORS.onDark}
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
            </Animated.View>
            {subtitle !== undefined && (
              <Animated.View style={[styles.collapsible, collapsibleStyle]}>
                <AppText
                  variant="small"
                  color={FIXED_COLORS.onDarkSecondary}
                  numberOfLines={3}
                  maxFontSizeMultiplier={1.5}
                >
                  {subtitle}
                </AppText>
              </Animated.View>
            )}
          </View>
          {isWide && summary}
          {isWide && headerContent ? <View style={styles.titles}>{headerContent}</View> : null}
          {actions}
        </View>
        {!isWide && (
          <Animated.View style={[styles.collapsible, styles.summary, collapsibleStyle]}>
            <View aria-hidden={isCollapsed} inert={isCollapsed}>
              {summary}
            </View>
          </Animated.View>
        )}
        {!isWide && headerContent ? <View style={styles.content}>{headerContent}</View> : null}
      </Animated.View>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomLeftRadius: RADIUS.header, borderBottomRightRadius: RADIUS.header },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.gutter },
  titleRow: {
    minHeight: LAYOUT.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  titles: { flex: 1 },
  title: { transformOrigin: 'left' },
  collapsible: { overflow: 'hidden' },
  // The row scrolls sideways from edge to edge.
  summary: { marginHorizontal: -SPACE.gutter },
  content: { paddingVertical: SPACE.sm },
});
