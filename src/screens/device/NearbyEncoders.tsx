import RadioTower from 'lucide-react-native/icons/radio-tower';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Blank, ItemRow, RowGroup } from '@/components/ui';
import type { NearbyEncoder, ScanState } from '@/state/link/scanner';
import { useColours } from '@/theme';

/** One bar for each level that the signal reaches. */
const SIGNAL_GRADES = [
  { fromDbm: -Infinity, name: 'Weak' },
  { fromDbm: -85, name: 'Fair' },
  { fromDbm: -72, name: 'Good' },
  { fromDbm: -60, name: 'Strong' },
];

function EncoderRow({
  encoder,
  onPress,
}: {
  encoder: NearbyEncoder;
  onPress(): void;
}): ReactElement {
  const { accent, track } = useColours();
  const { name, rssiDbm } = encoder;
  const reached = SIGNAL_GRADES.filter(({ fromDbm }) => rssiDbm !== null && rssiDbm >= fromDbm);
  const level = reached.at(-1);
  const bars = SIGNAL_GRADES.map((_, place) => (
    <View
      key={place}
      style={[
        styles.bar,
        { height: 7 + place * 4, backgroundColor: place < reached.length ? accent : track },
      ]}
    />
  ));
  return (
    <ItemRow
      icon={RadioTower}
      title={name}
      detail={level ? `${level.name} signal · ${rssiDbm} dBm` : 'Signal unknown'}
      trailing={<View style={styles.bars}>{bars}</View>}
      onPress={onPress}
    />
  );
}

interface NearbyProps {
  scan: ScanState;
  onChoose(encoder: NearbyEncoder): void;
}

export function NearbyEncoders({ scan, onChoose }: NearbyProps): ReactElement | null {
  const { accent } = useColours();
  if (scan.phase === 'idle' || scan.trouble) return null;
  if (scan.phase === 'done' && scan.nearby.length === 0) {
    return (
      <Blank
        icon={SearchX}
        title="No encoder found"
        message="Check that it is on, close by and not connected to another phone, and that the Bluetooth identifiers are its maker’s."
      />
    );
  }
  return (
    <RowGroup label="Nearby">
      {scan.nearby.map((encoder) => (
        <EncoderRow key={encoder.id} encoder={encoder} onPress={() => onChoose(encoder)} />
      ))}
      {scan.phase === 'scanning' && (
        <ItemRow
          title="Scanning…"
          detail="Tap an encoder to connect. The nearest has the strongest signal."
          trailing={<ActivityIndicator aria-hidden color={accent} />}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
