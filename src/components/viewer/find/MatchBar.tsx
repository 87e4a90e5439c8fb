import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LAYOUT, RADIUS, SPACE } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/useTheme';
import type { FindResult } from '../../../services/fileTextService';
import { IconButton } from '../../IconButton';
import { LiveText } from '../../LiveText';
import { MarkedText } from '../../MarkedText';
import { ToastAnchor } from '../../ToastAnchor';
import { Touchable } from '../../Touchable';

interface MatchBarProps {
  result: FindResult;
  matchIndex: number;
  onSelect: (result: FindResult, matchIndex: number) => void;
  onShowAll: () => void;
  onClose: () => void;
}

/** Quotes the selected match below its page, because a phone's renderer cannot highlight text. */
export function MatchBar({ result, matchIndex, onSelect, onShowAll, onClose }: MatchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const matchCount = result.matches.length;
  const stepBy = (step: number) => onSelect(result, (matchIndex + step + matchCount) % matchCount);

  return (
    <ToastAnchor style={styles.bar}>
      <Touchable onPress={onShowAll} style={styles.match}>
        <LiveText variant="badge" isSecondary>
          {t('fileText.find.position', { matchNumber: matchIndex + 1, matchCount })}
        </LiveText>
        <MarkedText segments={result.matches[matchIndex]?.segments ?? []} numberOfLines={2} />
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-up"
          label={t('fileText.find.previous')}
          isRepeatable
          onPress={() => stepBy(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('fileText.find.next')}
          isRepeatable
          onPress={() => stepBy(1)}
        />
        <IconButton icon="close" label={t('fileText.find.close')} onPress={onClose} />
      </View>
    </ToastAnchor>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  match: {
    flex: 1,
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.sm,
  },
  // Anchored to the bottom, so that an excerpt of another height does not move them under the finger.
  buttons: { flexDirection: 'row', paddingBottom: SPACE.xs },
}));
