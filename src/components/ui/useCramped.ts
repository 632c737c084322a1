import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** A title, one field and a main button need this much height. */
const LEAST_ROOM = 260;

/**
 * Whether the keyboard leaves room for a field and no more, as it does on an iPhone on its side.
 * Android edits such a field in a full-screen view of its own, and sends neither event.
 */
export function useCramped(): boolean {
  const { height } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardWillShow', ({ endCoordinates }) =>
        setKeyboardHeight(endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', () => setKeyboardHeight(0)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  return keyboardHeight > 0 && height - keyboardHeight < LEAST_ROOM;
}
