import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's back button and gesture call it and do nothing else. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}
