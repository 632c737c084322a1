import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColours } from '@/theme';

/** The accent gradient, behind the content of a parent that clips its overflow. */
export function AccentFill(): ReactElement {
  const { fill, fillEnd } = useColours();
  return (
    <LinearGradient
      colors={[fill, fillEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
