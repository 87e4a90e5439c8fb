import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DrawingSheet } from './DrawingSheet';
import { OwnSignature } from './OwnSignature';
import { PlacementExcerpt } from './PlacementExcerpt';
import { findPendingParticipant } from '../../../core/engine/selectors';
import type { DocumentState } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FIXED_COLORS, LAYOUT, RADIUS, SPACE } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';
import { createStylesHook } from '../../hooks/useTheme';
import type { CheckedFile } from '../../services/fileService';

/** Shows the pending signer how their signature will look on the signed copy, and where. */
export function SignaturePreview({ state, file }: { state: DocumentState; file: CheckedFile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user } = useSession();
  const [isDrawing, setIsDrawing] = useState(false);
  const placement = findPendingParticipant(state, user.id)?.placement;
  const drawAction = user.drawing ? 'redraw' : 'draw';

  return (
    <View style={styles.preview}>
      {placement && <PlacementExcerpt file={file} placement={placement} />}
      <View style={styles.row}>
        {!placement && (
          <View style={styles.sample}>
            <OwnSignature />
          </View>
        )}
        <AppText variant="caption" style={styles.caption}>
          {placement
            ? t('marks.preview.placed', { page: placement.page })
            : t('marks.preview.unplaced')}
        </AppText>
        <Button
          label={t(`marks.drawing.${drawAction}`)}
          aria-label={t(`marks.drawing.${drawAction}Label`)}
          variant="text"
          isCompact
          needsConnection
          onPress={() => setIsDrawing(true)}
        />
      </View>
      {isDrawing && <DrawingSheet onClose={() => setIsDrawing(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACE.xs },
  sample: {
    width: 2 * LAYOUT.touchTarget,
    height: LAYOUT.touchTarget,
    borderRadius: RADIUS.sm,
    backgroundColor: FIXED_COLORS.paper,
  },
  caption: { flexGrow: 1, flexBasis: 64, paddingLeft: SPACE.sm },
}));
