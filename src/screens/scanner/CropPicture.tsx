import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Point, type Quad, scaleQuad, type Size } from '../../../core/scan/geometry';
import { FIXED_COLORS } from '../../constants/theme';

interface CropPictureProps {
  uri: string;
  corners: Quad;
  photoSize: Size;
  /** The part of the photo to show. Defaults to all of it. */
  viewport?: Point & Size;
}

/** The photo with the crop outlined, and everything outside it dimmed. */
export function CropPicture({
  uri,
  corners,
  photoSize,
  viewport = { x: 0, y: 0, ...photoSize },
}: CropPictureProps) {
  const { x: left, y: top, width, height } = viewport;
  const points = scaleQuad(corners, photoSize).map(({ x, y }) => `${x - left} ${y - top}`);
  const outline = `M${points.join('L')}Z`;
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Image
        source={{ uri }}
        resizeMethod="scale"
        fadeDuration={0}
        style={[styles.photo, photoSize, { left: -left, top: -top }]}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 0H${width}V${height}H0Z${outline}`}
          fill={FIXED_COLORS.scrim}
          fillRule="evenodd"
        />
        <Path d={outline} fill="none" stroke={FIXED_COLORS.accent} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', pointerEvents: 'none' },
  photo: { position: 'absolute' },
});
