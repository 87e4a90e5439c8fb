import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Point, Size } from '../../../core/scan/geometry';
import { DRAWING } from '../../../core/schemas/signatureMark';
import { FIXED_COLORS } from '../../constants/theme';

/** Fits the `bounds` of a drawing into its parent. */
export function DrawingImage({ drawing, bounds }: { drawing: string; bounds: Point & Size }) {
  const { x, y, width, height } = bounds;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      style={styles.image}
    >
      <Path
        d={drawing}
        fill="none"
        stroke={FIXED_COLORS.ink}
        strokeWidth={DRAWING.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
