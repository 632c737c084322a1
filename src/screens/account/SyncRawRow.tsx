import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';

export function SyncRawRow(): ReactElement {
  const { settings } = useServices().logbook;
  return (
    <SwitchRow
      icon={Activity}
      title="Sync raw samples"
      detail="For curves and raw exports on your other phones."
      on={useSettings().syncRaw}
      onChange={(syncRaw) => settings.update({ syncRaw })}
    />
  );
}
