import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DrawingImage } from './DrawingImage';
import type { Point } from '../../../core/scan/geometry';
import { DRAWING } from '../../../core/schemas/signatureMark';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { FIXED_COLORS, RADIUS, SPACE } from '../../constants/theme';
import { useIsLocked } from '../../hooks/useIsLocked';
import { createStylesHook } from '../../hooks/useTheme';

const PAD_BOUNDS = { x: 0, y: 0, width: DRAWING.width, height: DRAWING.height };
const LONGEST_DOT_LENGTH = 'M600 300L600 300'.length;

/** A position on the pad as coordinates of the drawing. */
function formatPoint({ x, y }: Point, padWidth: number): string {
  'worklet';
  const scale = DRAWING.width / padWidth;
  const pathX = Math.round(clamp(x * scale, 0, DRAWING.width));
  const pathY = Math.round(clamp(y * scale, 0, DRAWING.height));
  return `${pathX} ${pathY}`;
}

interface DrawingPadProps {
  /** Empty for a blank pad. */
  drawing: string;
  /** Called at the end of each stroke. */
  onAddStroke: (stroke: string) => void;
}

export function DrawingPad({ drawing, onAddStroke }: DrawingPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLocked = useIsLocked();
  const padWidth = useSharedValue<number>(DRAWING.width);
  const stroke = useSharedValue('');
  const [shownStroke, setShownStroke] = useState('');
  const remainingLength = DRAWING.maxLength - drawing.length;

  function finishStroke(finishedStroke: string): void {
    setShownStroke('');
    onAddStroke(finishedStroke);
  }

  const extendStroke = (commands: string) => {
    'worklet';
    const extended = stroke.get() + commands;
    if (stroke.get().endsWith(commands) || extended.length > remainingLength) return;
    stroke.set(extended);
    scheduleOnRN(setShownStroke, extended);
  };
  // Activation at the first move cancels the sheet's drag. At distance 0 that drag would not yet have begun.
  const drawGesture = Gesture.Pan()
    .enabled(!isLocked)
    .minDistance(1)
    .maxPointers(1)
    .onBegin((event) => {
      const point = formatPoint(event, padWidth.get());
      extendStroke(`M${point}L${point}`);
    })
    .onUpdate((event) => {
      if (stroke.get()) extendStroke(`L${formatPoint(event, padWidth.get())}`);
    })
    .onFinalize(() => {
      scheduleOnRN(finishStroke, stroke.get());
      stroke.set('');
    });
  const shownDrawing = drawing + shownStroke;

  return (
    <>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t(drawing ? 'marks.drawing.filledPad' : 'marks.drawing.pad')}
          style={styles.pad}
          onLayout={({ nativeEvent }) => padWidth.set(nativeEvent.layout.width)}
        >
          <View style={styles.baseline}>
            <AppText variant="caption" color={FIXED_COLORS.onPaperSecondary}>
              {t('marks.drawing.placeholder')}
            </AppText>
          </View>
          {shownDrawing !== '' && <DrawingImage drawing={shownDrawing} bounds={PAD_BOUNDS} />}
        </View>
      </GestureDetector>
      {remainingLength < LONGEST_DOT_LENGTH && <FieldError message={t('marks.drawing.tooLong')} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pad: {
    width: '100%',
    aspectRatio: DRAWING.width / DRAWING.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.textSecondary,
    backgroundColor: FIXED_COLORS.paper,
  },
  baseline: {
    position: 'absolute',
    top: '74%',
    left: SPACE.gutter,
    right: SPACE.gutter,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: FIXED_COLORS.inkFill,
    pointerEvents: 'none',
  },
}));
