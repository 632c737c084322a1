import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { isBatteryLow } from '@/domain/encoder';
import { useLink } from '@/state/link/useLink';

export function LowBatteryNotice(): ReactElement | null {
  const { batteryPct } = useLink();
  if (!isBatteryLow(batteryPct)) return null;
  return (
    <Notice
      problem
      icon={BatteryLow}
      title="Encoder battery is low"
      message={`${batteryPct}% is left. Charge it soon, or it may switch off during a set.`}
    />
  );
}
