import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SigningFacts } from './SigningFacts';
import type { DocumentState } from '../../../core/schemas/document';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { HashText } from '../../components/HashText';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { KIND_ICONS } from '../../constants/documentAppearance';
import { RADIUS, SPACE } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

interface SigningSubjectProps {
  state: DocumentState;
  /** Whether this device and the server have each hashed their copy again, and both match. */
  isHashConfirmed: boolean;
}

/** What is about to be signed: the document, who is behind it, and its file's hash. */
export function SigningSubject({ state, isHashConfirmed }: SigningSubjectProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const { title, kind, sentFile } = state;
  if (!sentFile) return null;
  const statusColor = tones[isHashConfirmed ? 'success' : 'neutral'].text;

  return (
    <View style={styles.subject}>
      <View style={styles.heading}>
        <IconTile icon={KIND_ICONS[kind]} />
        <View style={styles.titles}>
          <AppText variant="strong" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="small" isSecondary>
            {t(`common.kind.${kind}`)} · {t('common.pages', { count: sentFile.pageCount })}
          </AppText>
        </View>
      </View>
      <SigningFacts
        counterparty={state.counterparty}
        senderName={state.sender.fullName}
        steps={state.steps}
      />
      <Divider />
      <View style={styles.hash}>
        <View style={styles.hashStatus}>
          <Icon
            name={isHashConfirmed ? 'shield-checkmark' : 'shield-outline'}
            size={14}
            color={statusColor}
          />
          <AppText variant="badge" color={statusColor}>
            {t(isHashConfirmed ? 'signing.sheet.hashConfirmed' : 'document.fileHash')}
          </AppText>
        </View>
        <HashText hash={sentFile.sha256} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  subject: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
  hash: { gap: SPACE.xs },
  hashStatus: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
