import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View, type ViewProps } from 'react-native';

import { setToastAnchor, useToastStore } from '../stores/toastStore';

/** A view of controls at the bottom of a screen. The toast stays above it. */
export function ToastAnchor(props: Omit<ViewProps, 'onLayout'>) {
  const id = useId();
  const viewRef = useRef<View>(null);
  const isFocused = useIsFocused();
  const message = useToastStore((store) => store.message);
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    viewRef.current?.measureInWindow((_left, top, _width, height) => {
      if (isCurrent) setToastAnchor(id, height > 0 ? top : null);
    });
    return () => {
      isCurrent = false;
    };
  }, [id, isFocused, message, layout, windowSize]);

  // The position outlasts each measurement, or the toast would cover the controls until the next one.
  useEffect(() => () => setToastAnchor(id, null), [id, isFocused]);

  return (
    <View {...props} ref={viewRef} onLayout={(event) => setLayout(event.nativeEvent.layout)} />
  );
}
