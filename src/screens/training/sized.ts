import type { TextStyle } from 'react-native';

/** Type whose size follows the screen's, for reading from across a gym. */
export function sized(fontSize: number): TextStyle {
  return { fontSize: Math.round(fontSize), lineHeight: Math.round(fontSize * 1.25) };
}
