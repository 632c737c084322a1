import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, useColours } from '@/theme';

/** A progress bar. `share` runs from 0 to 1. */
export function Meter({ label, share }: { label: string; share: number }): ReactElement {
  const { track, fill } = useColours();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: track }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: CORNER.round },
});
