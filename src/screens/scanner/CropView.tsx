import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CornerArrows } from './CornerArrows';
import { CornerHandle } from './CornerHandle';
import { CropPicture } from './CropPicture';
import { Magnifier } from './Magnifier';
import { ScannerLayout } from './ScannerLayout';
import { clampToPhoto, moveCorner } from '../../../core/scan/cropping';
import { isWholePhoto, type Point, type Quad, WHOLE_PHOTO } from '../../../core/scan/geometry';
import { Button } from '../../components/Button';
import { ZoomableBox } from '../../components/zoom/ZoomableBox';
import { SPACE } from '../../constants/theme';
import type { ScanPage } from '../../stores/scanPage';

const CORNER_INDEXES = [0, 1, 2, 3] as const;
const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
type CornerIndex = (typeof CORNER_INDEXES)[number];

interface CropViewProps {
  photo: NonNullable<ScanPage['photo']>;
  initialCorners: Quad;
  onApply: (corners: Quad) => void;
  onClose: () => void;
}

export function CropView({ photo, initialCorners, onApply, onClose }: CropViewProps) {
  const { t } = useTranslation();
  const [corners, setCorners] = useState(initialCorners);
  const [selectedIndex, setSelectedIndex] = useState<CornerIndex>(0);
  const [isDragging, setIsDragging] = useState(false);
  const getLabel = (index: CornerIndex) => t(`scanner.crop.corner.${CORNER_NAMES[index]}`);
  // A detected corner can lie outside the photo, where its handle could not be reached.
  const getHandle = (index: CornerIndex) => clampToPhoto(corners[index]);
  const alternative =
    isWholePhoto(corners) && photo.detectedCorners ? photo.detectedCorners : WHOLE_PHOTO;

  function moveHandle(index: CornerIndex, target: Point): void {
    setCorners((current) => moveCorner(current, index, target));
  }

  function dragHandle(index: CornerIndex, target: Point): void {
    setIsDragging(true);
    moveHandle(index, target);
  }

  function applyCorners(): void {
    onApply(corners);
    onClose();
  }

  return (
    <ScannerLayout
      title={t('scanner.crop.title')}
      subtitle={t('scanner.crop.hint')}
      controls={
        <CornerArrows
          label={getLabel(selectedIndex)}
          corner={getHandle(selectedIndex)}
          onMove={(target) => moveHandle(selectedIndex, target)}
        />
      }
      footer={
        <>
          <Button
            label={t(
              alternative === WHOLE_PHOTO ? 'scanner.crop.wholePhoto' : 'scanner.crop.findEdges',
            )}
            variant="onDark"
            disabled={alternative === corners}
            onPress={() => setCorners(alternative)}
            style={styles.button}
          />
          <Button
            label={t('scanner.crop.apply')}
            variant="accent"
            onPress={applyCorners}
            style={styles.button}
          />
        </>
      }
      onBack={onClose}
    >
      <ZoomableBox shape={photo} margin={SPACE.xxl}>
        {(size, zoomContext) => (
          <View role="radiogroup" aria-label={t('scanner.crop.corners')}>
            <CropPicture uri={photo.previewUri} corners={corners} photoSize={size} />
            {CORNER_INDEXES.map((index) => (
              <CornerHandle
                key={index}
                label={getLabel(index)}
                corner={getHandle(index)}
                photoSize={size}
                zoomContext={zoomContext}
                isSelected={index === selectedIndex}
                onSelect={() => setSelectedIndex(index)}
                onDrag={(target) => dragHandle(index, target)}
                onDragEnd={() => setIsDragging(false)}
              />
            ))}
          </View>
        )}
      </ZoomableBox>
      {isDragging && <Magnifier photo={photo} corners={corners} focus={getHandle(selectedIndex)} />}
    </ScannerLayout>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
