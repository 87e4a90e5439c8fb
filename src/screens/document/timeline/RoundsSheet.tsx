import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryRounds } from '../../../../core/queries/documentRecords';
import type { DocumentState, Round } from '../../../../core/schemas/document';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { Loaded } from '../../../components/Loaded';
import { Sheet } from '../../../components/Sheet';
import { STATUS_APPEARANCE } from '../../../constants/documentAppearance';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberScope } from '../../../hooks/useSession';
import { createStylesHook } from '../../../hooks/useTheme';
import { formatName } from '../../../utils/formatNames';

/** The rounds before the current one, newest first: how each ended, and its file. */
export function RoundsSheet({ state, onClose }: { state: DocumentState; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useMemberScope();
  const rounds = useLiveList(queryRounds({ documentId: state.id }));

  function openScreen(screen: 'File' | 'Changes', round: number): void {
    onClose();
    navigation.navigate(screen, { documentId: state.id, round });
  }

  function renderRound({ round, file, interruption, readerIds }: Round) {
    const isSameFile = file.sha256 === state.sentFile?.sha256;
    const isReader = readerIds.includes(userId);
    return (
      <View key={round} style={styles.round}>
        <View style={styles.header}>
          <View>
            <AppText variant="strong">{t('document.rounds.title', { round })}</AppText>
            <AppText variant="caption" isSecondary>
              {formatDateTime(interruption.at)}
            </AppText>
          </View>
          <Chip
            tone={isSameFile ? 'neutral' : 'info'}
            label={t(isSameFile ? 'document.rounds.sameFile' : 'document.rounds.differentFile')}
          />
        </View>
        <Callout
          {...STATUS_APPEARANCE.returned}
          title={t(`document.interruption.${interruption.cause}`, {
            name: formatName(t, interruption.person),
          })}
          message={interruption.comment}
        />
        {isReader && !isSameFile && (
          <Button
            label={t('fileText.changes.sinceRound', { round })}
            icon="git-compare-outline"
            variant="secondary"
            isCompact
            needsConnection
            onPress={() => openScreen('Changes', round)}
          />
        )}
        {isReader ? (
          <Button
            label={t('document.rounds.openFile', { round })}
            icon="document-text-outline"
            variant="secondary"
            isCompact
            needsConnection
            onPress={() => openScreen('File', round)}
          />
        ) : (
          <AppText variant="small" isSecondary>
            {t('document.rounds.fileRestricted')}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Sheet title={t('document.rounds.earlier')} onClose={onClose}>
      <Loaded source={rounds}>{(items) => items.map(renderRound)}</Loaded>
      {rounds.hasMore && (
        <Button label={t('document.rounds.showMore')} variant="text" onPress={rounds.loadMore} />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  round: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
}));
