import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabButton, useTabNames } from './TabButton';
import { Button } from '../components/Button';
import { Wordmark } from '../components/Wordmark';
import { WorkspaceSwitcherRow } from '../components/WorkspaceSwitcherRow';
import { SPACE } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useTopInset } from '../hooks/useLayout';
import { useMembership } from '../hooks/useSession';
import { createStylesHook } from '../hooks/useTheme';

export function SideRail({ activeTab }: { activeTab: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const topInset = useTopInset();
  const tabNames = useTabNames();
  const { isGuest } = useMembership();

  return (
    <View role="navigation" style={[styles.rail, { paddingTop: topInset }]}>
      <View style={styles.main}>
        <Wordmark />
        {!isGuest && (
          <Button
            label={t('common.newDocument')}
            icon="add"
            needsConnection
            onPress={() => navigation.navigate('NewDocument')}
          />
        )}
        <View role="tablist" style={styles.tabs}>
          {tabNames.map((name) => (
            <TabButton
              key={name}
              name={name}
              layout="rail"
              isActive={name === activeTab}

              onPress={() =>
                navigation.navigate('Tabs', { screen: name, merge: true }, { pop: true })
              }
            />
          ))}
        </View>
      </View>
      <WorkspaceSwitcherRow
        // Removing the open screens lets their leave guards ask before the workspace changes.
        onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'Workspaces' }] })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rail: {
    width: 240,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  main: { flex: 1, gap: SPACE.xl, padding: SPACE.lg, paddingTop: SPACE.xl },
  tabs: { gap: SPACE.xs },
}));
