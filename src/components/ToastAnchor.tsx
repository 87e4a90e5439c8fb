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
    if (!isFocused || message === null) return;
    let isCurrent = true;
    viewRef.current?.measureInWindow((_left, top, _width, height) => {
      if (isCurrent && height > 0) setToastAnchor(id, top);
    });
    return () => {
      isCurrent = false;
      setToastAnchor(id, null);
    };
  }, [id, isFocused, message, layout, windowSize]);

  return (
    <View {...props} ref={viewRef} onLayout={(event) => setLayout(event.nativeEvent.layout)} />
  );
}
