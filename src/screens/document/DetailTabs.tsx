import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { useMembership } from '../../hooks/useSession';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

const GUEST_TABS = [
  { name: 'pages', icon: 'document-text-outline' },
  { name: 'route', icon: 'git-commit-outline' },
] as const;
const TABS = [
  ...GUEST_TABS,
  { name: 'comments', icon: 'chatbubble-outline' },
  { name: 'history', icon: 'time-outline' },
] as const;

export type DetailTab = (typeof TABS)[number]['name'];

interface DetailTabsProps {
  /** The badge's text, or null without comments. */
  commentCount: string | null;
  value: DetailTab;
  onChange: (tab: DetailTab) => void;
  hasPagesTab: boolean;
  /** Which tabs show their label. The others show an icon. A guest's two labels fit where `selected` does. */
  labeledTabs: 'all' | 'selected' | 'none';
}

export function DetailTabs({
  commentCount,
  value,
  onChange,
  hasPagesTab,
  labeledTabs,
}: DetailTabsProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { isGuest } = useMembership();
  const tabs = isGuest ? GUEST_TABS : TABS;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <View role="tablist" aria-label={t('document.sections')} style={styles.row}>
        {tabs
          .filter(({ name }) => hasPagesTab || name !== 'pages')
          .map(({ name, icon }) => {
            const isSelected = name === value;
            const color = isSelected ? colors.primary : colors.textSecondary;
            const label = t(`document.tabs.${name}`);
            const isIconOnly =
              labeledTabs === 'none' || (labeledTabs === 'selected' && !isSelected && !isGuest);
            const count = name === 'comments' ? commentCount : null;
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={count === null ? label : `${label}: ${count}`}
                aria-selected={isSelected}
                onPress={() => onChange(name)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                {isIconOnly ? (
                  <Icon name={icon} color={color} />
                ) : (
                  <AppText variant="label" color={color}>
                    {label}
                  </AppText>
                )}
                {count !== null && (
                  <View style={styles.count}>
                    <AppText variant="badge" color={tones.primary.text}>
                      {count}
                    </AppText>
                  </View>
                )}
              </Touchable>
            );
          })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.primary.fill,
  },
}));
