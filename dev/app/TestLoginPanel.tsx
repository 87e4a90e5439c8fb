import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { signInAsTestUser } from './testLogin';
import { ActionError } from '../../src/components/ActionError';
import { Avatar } from '../../src/components/Avatar';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ListRow } from '../../src/components/ListRow';
import { SheetPortal } from '../../src/components/sheet/SheetPortal';
import { SPACE } from '../../src/constants/theme';
import { useAction } from '../../src/hooks/useAction';
import { subscribeToUserId } from '../../src/services/authService';
import { DEMO_USERS } from '../demo/demoUsers';

export function TestLoginPanel() {
  const { top } = useSafeAreaInsets();
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const signIn = useAction(signInAsTestUser, { onSuccess: () => setIsOpen(false) });
  useEffect(() => subscribeToUserId((userId) => setIsSignedOut(userId === null)), []);

  if (!isSignedOut) return null;
  if (!isOpen) {
    return (
      <Button
        label="Test logins"
        icon="flask-outline"
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
        style={[styles.button, { top: top + SPACE.sm }]}
      />
    );
  }
  // `Sheet` guards the screen that renders it, and this overlay is outside the navigator.
  return (
    <SheetPortal title="Test logins" onClose={() => setIsOpen(false)}>
      <Card isList>
        {Object.values(DEMO_USERS).map((user) => (
          <ListRow
            key={user.email}
            title={user.fullName}
            subtitle={user.position}
            leading={<Avatar name={user.fullName} />}
            onPress={() => signIn.run(user)}
          />
        ))}
      </Card>
      <ActionError action={signIn} />
    </SheetPortal>
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', right: SPACE.sm } });
