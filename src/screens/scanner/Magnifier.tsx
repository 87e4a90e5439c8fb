import { StyleSheet, View } from 'react-native';

import { CropPicture } from './CropPicture';
import { fitSize, type Point, type Quad } from '../../../core/scan/geometry';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { PREVIEW_SIDE, type ScanPhoto } from '../../device/scanTools';

const LENS_SIZE = 112;

/** Shows the corner that the finger covers, on the other side of the picture. */
export function Magnifier({
  photo,
  corners,
  focus,
}: {
  photo: ScanPhoto;
  corners: Quad;
  focus: Point;
}) {
  const photoSize = fitSize(photo, { width: PREVIEW_SIDE, height: PREVIEW_SIDE });
  const viewport = {
    x: focus.x * photoSize.width - LENS_SIZE / 2,
    y: focus.y * photoSize.height - LENS_SIZE / 2,
    width: LENS_SIZE,
    height: LENS_SIZE,
  };
  return (
    <View style={[styles.lens, focus.x < 0.5 ? styles.right : styles.left]}>
      <CropPicture
        uri={photo.previewUri}
        corners={corners}
        photoSize={photoSize}
        viewport={viewport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: SPACE.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.onDark,
    backgroundColor: FIXED_COLORS.cameraBackground,
  },
  left: { left: SPACE.lg },
  right: { right: SPACE.lg },
});
