import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onRefocus` each time that the user comes back to this screen, but not when it first opens. */
export function useRefocusEffect(onRefocus: () => void): void {
  const navigation = useNavigation();
  const handleRefocus = useEffectEvent(onRefocus);
  useEffect(() => {
    let hasBlurred = false;
    const removeBlurListener = navigation.addListener('blur', () => {
      hasBlurred = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasBlurred) handleRefocus();
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);
}
