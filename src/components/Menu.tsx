import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';

import { AppText } from './AppText';
import { ControlFrame } from './ControlFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ELEVATION, RADIUS, SPACE, TYPOGRAPHY } from '../constants/theme';
import type { PressProps } from '../hooks/usePressHandler';
import { createStylesHook, useTheme } from '../hooks/useTheme';

/** Paper returns the focus to the anchor when the menu has closed, which must precede an item's sheet. */
const CLOSING_THEME = { animation: { scale: 0 } };

interface MenuItem extends PressProps {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface MenuProps {
  /** Names the button and its menu. */
  label: string;
  items: MenuItem[];
  /** Says why an item is disabled. */
  note?: string;
}

/** An icon button that opens a short list of actions beside itself. */
export function Menu({ label, items, note }: MenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  // Paper drops its Back and Escape listeners when `onDismiss` changes.
  const closeMenu = useCallback(() => setIsOpen(false), []);

  function openMenu(): void {
    setOpenCount(openCount + 1);
    setIsOpen(true);
  }

  const button = <IconButton icon="ellipsis-horizontal" label={label} onPress={openMenu} />;
  // Paper's Menu takes the focus if it mounts closed, and stays hidden if it reopens while it closes.
  if (openCount === 0) return button;
  return (
    <PaperMenu
      key={openCount}
      visible={isOpen}
      anchor={button}
      anchorPosition="bottom"
      mode="flat"
      theme={isOpen ? undefined : CLOSING_THEME}
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={closeMenu}
      contentStyle={styles.menu}
    >
      <View role="menu" aria-label={label}>
        {items.map((item) => (
          <MenuRow
            {...item}
            key={item.label}
            onPress={() => {
              closeMenu();
              item.onPress();
            }}
          />
        ))}
      </View>
      {note ? (
        <AppText variant="caption" isSecondary style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </PaperMenu>
  );
}

function MenuRow({ label, icon, isDestructive, ...pressProps }: MenuItem) {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width - SPACE.gutter;
  const color = isDestructive ? colors.danger : colors.text;
  const iconColor = isDestructive ? colors.danger : colors.primary;
  return (
    <ControlFrame {...pressProps}>
      {(controlProps) => (
        <PaperMenu.Item
          {...controlProps}
          title={label}
          leadingIcon={icon && (() => <Icon name={icon} size={22} color={iconColor} />)}
          style={[styles.item, { maxWidth }]}
          containerStyle={styles.row}
          contentStyle={[styles.title, { maxWidth }]}
          titleStyle={[TYPOGRAPHY.label, { color }]}
        />
      )}
    </ControlFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  menu: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...ELEVATION.high,
  },
  note: { maxWidth: 260, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  item: { borderRadius: RADIUS.sm, outlineColor: colors.primary },
  row: { alignItems: 'center' },
  title: { flexShrink: 1 },
}));
