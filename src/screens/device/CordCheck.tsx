import Activity from 'lucide-react-native/icons/activity';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import { useState, type ReactElement } from 'react';
import { Button, FigureTiles, Notice, Spotlight } from '@/components/ui';
import { isRateLow } from '@/domain/encoder';
import { useCordReading } from '@/state/link/useCordReading';

/** The live readings of a connected encoder. */
export function CordCheck({ batteryPct }: { batteryPct: number | null }): ReactElement {
  const { positionMm, rateHz } = useCordReading();
  const [zeroMm, setZeroMm] = useState(0);
  return (
    <>
      <Spotlight
        testID="cord position"
        label="Live position"
        value={((positionMm - zeroMm) / 10).toFixed(1)}
        unit="cm"
        detail="Set it to zero and pull the cord along a tape measure. It should rise as the bar does."
      >
        <Button small kind="soft" label="Set to zero" onPress={() => setZeroMm(positionMm)} />
      </Spotlight>
      <FigureTiles
        figures={[
          batteryPct === null
            ? { icon: BatteryMedium, label: 'Battery not reported', value: '–' }
            : { icon: BatteryMedium, label: 'Battery', value: `${batteryPct}%` },
          { icon: Activity, label: 'Sample rate', value: rateHz ? `${rateHz}` : '–', unit: 'Hz' },
        ]}
      />
      {isRateLow(rateHz) && (
        <Notice
          title="The sample rate is low"
          message="Peak velocity, power and acceleration need about 100 Hz or more to be exact."
        />
      )}
    </>
  );
}
