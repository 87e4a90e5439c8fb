import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StageNotice } from './StageNotice';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { SPACE } from '../../constants/theme';
import type { CameraProblem } from '../../hooks/scanner/useCameraAccess';
import { useDevice } from '../../hooks/useAppParts';
import { useErrorToast } from '../../hooks/useErrorMessage';

/** Why there is no camera picture, and the way to get one. */
export function CameraNotice({
  problem,
  onRetry,
}: {
  problem: CameraProblem;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const { openSettings } = useDevice().scanTools;
  const showError = useErrorToast();
  const isDenied = problem === 'denied';

  return (
    <StageNotice
      icon={isDenied ? 'camera-outline' : 'videocam-off-outline'}
      tone="warning"
      title={t(`scanner.${problem}.title`)}
      message={t(`scanner.${problem}.message`)}
    >
      {isDenied && openSettings ? (
        <Button
          label={t('scanner.denied.openSettings')}
          icon="settings-outline"
          onPress={() => void openSettings().catch(showError)}
        />
      ) : (
        <View style={styles.steps}>
          {isDenied && (
            <Callout
              icon="settings-outline"
              title={t('scanner.denied.browserTitle')}
              message={t('scanner.denied.browserSteps')}
            />
          )}
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </View>
      )}
    </StageNotice>
  );
}

const styles = StyleSheet.create({ steps: { alignSelf: 'stretch', gap: SPACE.md } });
