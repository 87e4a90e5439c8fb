import { CameraView } from 'expo-camera';
import { type Ref, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIsLandscape } from './ScannerLayout';
import type { Size } from '../../../core/scan/geometry';
import { Spinner } from '../../components/Spinner';
import { FittedBox } from '../../components/zoom/FittedBox';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import type { CameraTraits } from '../../device/scanTools';
import { useDevice } from '../../hooks/useAppParts';

const BRACKET = { inset: SPACE.md, radius: RADIUS.sm, length: SPACE.gutter };

interface ViewfinderProps {
  cameraRef: Ref<CameraView>;
  /** Null while the camera cannot take a picture. */
  traits: CameraTraits | null;
  isTorchOn: boolean;
  onTraitsChange: (traits: CameraTraits | null) => void;
  onFailure: () => void;
}

function getBracketsPath({ width, height }: Size): string {
  const { inset, radius, length } = BRACKET;
  const brackets = [1, -1].flatMap((signX) =>
    [1, -1].map((signY) => {
      const x = signX > 0 ? inset : width - inset;
      const y = signY > 0 ? inset : height - inset;
      return `M${x} ${y + signY * (radius + length)}v${-signY * length}Q${x} ${y} ${x + signX * radius} ${y}h${signX * length}`;
    }),
  );
  return brackets.join('');
}

/** The live picture, uncropped, so that it shows exactly what a shot will hold. */
export function Viewfinder({
  cameraRef,
  traits,
  isTorchOn,
  onTraitsChange,
  onFailure,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { scanTools } = useDevice();
  const frameRef = useRef<View>(null);
  const sensorShape = useIsLandscape() ? { width: 4, height: 3 } : { width: 3, height: 4 };
  useEffect(() => () => onTraitsChange(null), [onTraitsChange]);

  function prepareCamera(): void {
    if (frameRef.current) scanTools.prepareCamera(frameRef.current).then(onTraitsChange, onFailure);
  }

  return (
    <FittedBox shape={traits?.frameSize ?? sensorShape} margin={SPACE.sm}>
      {(size) => (
        <View ref={frameRef} style={styles.frame}>
          <CameraView
            ref={cameraRef}
            facing="back"
            ratio="4:3"
            enableTorch={isTorchOn}
            onCameraReady={prepareCamera}
            onMountError={onFailure}
            style={StyleSheet.absoluteFill}
          />
          <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
            <Path
              d={getBracketsPath(size)}
              fill="none"
              stroke={FIXED_COLORS.onDark}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          {traits && scanTools.TiltTracker && <scanTools.TiltTracker />}
          {!traits && (
            <Spinner aria-label={t('common.loading')} size="large" color={FIXED_COLORS.onDark} />
          )}
        </View>
      )}
    </FittedBox>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: FIXED_COLORS.onDarkFaint,
  },
});
