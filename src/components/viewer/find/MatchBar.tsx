import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LAYOUT, RADIUS, SPACE } from '../../../constants/theme';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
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
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const matchCount = result.matches.length;
  const stepBy = (step: number) => onSelect(result, (matchIndex + step + matchCount) % matchCount);

  return (
    <ToastAnchor style={styles.bar}>
      <View style={styles.excerpt}>
        <MarkedText
          segments={result.matches[matchIndex]?.segments ?? []}
          numberOfLines={Math.ceil(fontScale)}
        />
      </View>
      <View style={styles.controls}>
        <Touchable onPress={onShowAll} style={styles.position}>
          <LiveText variant="label" color={colors.primary}>
            {t('fileText.find.position', { matchNumber: matchIndex + 1, matchCount })}
          </LiveText>
        </Touchable>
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
  bar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  excerpt: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  controls: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  position: {
    flex: 1,
    minHeight: LAYOUT.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
  },
}));
