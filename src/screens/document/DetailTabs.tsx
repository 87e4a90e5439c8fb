import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LAYOUT, SPACE } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

const TABS = [
  { name: 'pages', icon: 'document-text-outline' },
  { name: 'route', icon: 'git-commit-outline' },
  { name: 'comments', icon: 'chatbubble-outline' },
  { name: 'history', icon: 'time-outline' },
] as const;

export type DetailTab = (typeof TABS)[number]['name'];

interface DetailTabsProps {
  value: DetailTab;
  onChange: (tab: DetailTab) => void;
  hasPagesTab: boolean;
  isIconOnly: boolean;
}

export function DetailTabs({ value, onChange, hasPagesTab, isIconOnly }: DetailTabsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <View role="tablist" aria-label={t('document.sections')} style={styles.row}>
        {TABS.filter(({ name }) => hasPagesTab || name !== 'pages').map(({ name, icon }) => {
          const isSelected = name === value;
          const color = isSelected ? colors.primary : colors.textSecondary;
          const label = t(`document.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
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
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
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
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));
