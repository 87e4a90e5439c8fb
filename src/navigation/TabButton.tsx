import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParams } from './types';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACE } from '../constants/theme';
import { useMembership } from '../hooks/useSession';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { useUnreadBadge } from '../hooks/useUnreadBadge';
import { useWaitingCounts } from '../hooks/workspaces/useWaitingCounts';

type TabName = keyof TabParams;

const TAB_ICONS = {
  Inbox: 'file-tray',
  Folders: 'folder',
  Search: 'search',
  Notices: 'notifications',
  Account: 'person',
} as const satisfies Record<TabName, IconName>;
const MEMBER_TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];
const GUEST_TAB_NAMES: TabName[] = ['Inbox', 'Account'];

export function useTabNames(): TabName[] {
  return useMembership().isGuest ? GUEST_TAB_NAMES : MEMBER_TAB_NAMES;
}

interface TabButtonProps {
  name: TabName;
  layout: 'bar' | 'rail';
  isActive: boolean;
  onPress: () => void;
}

export function TabButton(props: TabButtonProps) {
  if (props.name === 'Notices') return <NoticesTabButton {...props} />;
  // On a phone, the workspace switcher is in Account. The rail shows it by itself.
  if (props.name === 'Account' && props.layout === 'bar') return <AccountTabButton {...props} />;
  return <BadgedTabButton {...props} badge={null} />;
}

function AccountTabButton(props: TabButtonProps) {
  return <BadgedTabButton {...props} badge={useWaitingCounts().totalBadge} />;
}

function NoticesTabButton(props: TabButtonProps) {
  return <BadgedTabButton {...props} badge={useUnreadBadge()} />;
}

function BadgedTabButton({
  name,
  layout,
  isActive,
  badge,
  onPress,
}: TabButtonProps & { badge: string | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? colors.primary : colors.textSecondary;
  const isRail = layout === 'rail';
  const badgedLabel =
    name === 'Notices'
      ? t('common.unreadTab', { label, unreadCount: badge })
      : t('continuity.workspace.waiting', { label, waitingCount: badge });

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badge ? badgedLabel : label}
      onPress={onPress}
      style={[styles[layout], isRail && isActive && styles.active]}
    >
      <View style={!isRail && [styles.barIcon, isActive && styles.active]}>
        <View>
          <Icon
            name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={22}
            color={color}
          />
          {badge !== null && (
            <View style={styles.badge}>
              <Badge count={badge} />
            </View>
          )}
        </View>
      </View>
      <AppText
        variant={isRail ? 'strong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!isRail && styles.barLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  bar: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.lg,
  },
  barLabel: { fontSize: 11 },
  barIcon: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  rail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
  },
  active: { backgroundColor: tones.primary.fill },
  badge: { position: 'absolute', top: -7, left: 11, width: 48, flexDirection: 'row' },
}));
