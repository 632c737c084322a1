import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';
import { CORNER, SPACE, TRAINING_COLOURS, TYPE } from '@/theme';

/** Clear of the tab bar and of a page's main button. */
const ABOVE_BOTTOM = -170;

/** A short message that needs no answer. */
export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show(message, {
    duration: Toast.durations.LONG,
    position: ABOVE_BOTTOM,
    opacity: 1,
    shadow: false,
    backgroundColor: TRAINING_COLOURS.wash,
    textColor: TRAINING_COLOURS.text,
    textStyle: TYPE.body,
    containerStyle: {
      paddingHorizontal: SPACE.l,
      paddingVertical: SPACE.m,
      borderRadius: CORNER.control,
    },
  });
}
