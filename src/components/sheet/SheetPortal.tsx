import {
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from '@react-navigation/native';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { SessionContext } from '../../hooks/useSession';
import { createStylesHook } from '../../hooks/useTheme';
import { closeSheet, showSheet } from '../../stores/sheetStore';

export interface SheetPortalProps {
  title: string;
  onClose: () => void;
  /** The sheet's buttons, which stay in view while the content scrolls. */
  footer?: ReactNode;
  /** False gives the sheet a fixed height and no padding, for content that scrolls by itself. */
  isScrollable?: boolean;
  /** A new value remounts the content, scrolled to its top. */
  scrollKey?: string;
  isDismissible?: boolean;
  /** The host renders it one commit later, so a text field's value must be state inside it, or the caret jumps. */
  children?: ReactNode;
}

/** Has `SheetHost` show a sheet for as long as this component is mounted. */
export function SheetPortal(props: SheetPortalProps) {
  const { title, onClose, isScrollable = true, isDismissible = true } = props;
  const id = useId();

  // The host is above the navigator, so the content takes its screen's contexts along.
  const content = (
    <SessionContext value={use(SessionContext)}>
      <NavigationContext value={use(NavigationContext)}>
        <NavigationRouteContext value={use(NavigationRouteContext)}>
          <PreventRemoveContext value={use(PreventRemoveContext)}>
            <SheetBody {...props} />
          </PreventRemoveContext>
        </NavigationRouteContext>
      </NavigationContext>
    </SessionContext>
  );

  useLayoutEffect(() => {
    // The focused field is about to be covered.
    Keyboard.dismiss();
    return () => closeSheet(id);
  }, [id]);
  useLayoutEffect(() => {
    const isTall = !isScrollable;
    showSheet({ id, title, content, isTall, isDismissible, isOpen: true, onDismiss: onClose });
  });
  return null;
}

function SheetBody({ footer, isScrollable = true, scrollKey, children }: SheetPortalProps) {
  const styles = useStyles();
  return (
    <>
      {isScrollable ? (
        <ScrollView
          key={scrollKey}
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, Boolean(footer) && styles.aboveFooter]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[styles.footer, !isScrollable && styles.listFooter]}>{footer}</View>
      ) : null}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.gutter,
  },
  aboveFooter: { paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm, padding: SPACE.gutter, paddingTop: SPACE.md },
  listFooter: { paddingTop: SPACE.lg, borderTopWidth: 1, borderColor: colors.outline },
}));
