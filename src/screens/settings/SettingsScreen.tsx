import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { HandsFreeSettings } from './HandsFreeSettings';
import { SecondsRow } from './SecondsRow';
import { SoundSettings } from './SoundSettings';
import { ItemRow, Page, RowGroup, Segmented } from '@/components/ui';
import { countOf } from '@/domain/format';
import { LIMITS } from '@/domain/records';
import { AccountSection } from '@/screens/account/AccountSection';
import { EncoderPill } from '@/screens/device/EncoderPill';
import { PHASES } from '@/screens/device/linkWords';
import { useLink } from '@/state/link/useLink';
import { activeExercises } from '@/state/lookups';
import { useServices } from '@/state/services';
import { useLogbook } from '@/state/useLogbook';
import { useSettings } from '@/state/useSettings';

const UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

export function SettingsScreen(): ReactElement {
  const { logbook, phone } = useServices();
  const { defaultRestSec, massUnit } = useSettings();
  const { phase } = useLink();
  const exerciseCount = useLogbook(activeExercises).length;

  return (
    <Page tab title="Settings" actions={<EncoderPill />}>
      <RowGroup label="Training">
        <ItemRow
          icon={Bluetooth}
          title="Encoder"
          detail={PHASES[phase].name}
          onPress={() => router.navigate('/device')}
        />
        <ItemRow
          icon={Dumbbell}
          title="Exercises"
          detail={exerciseCount ? countOf(exerciseCount, 'exercise') : 'None yet'}
          onPress={() => router.navigate('/exercises')}
        />
        <SecondsRow
          icon={Hourglass}
          title="Default rest"
          hint="Session setup starts from this. Each session can have its own."
          bounds={LIMITS.restSec}
          usual={[60, 90, 120, 180]}
          seconds={defaultRestSec}
          onChange={(seconds) => logbook.settings.update({ defaultRestSec: seconds })}
        />
        <ItemRow
          icon={Weight}
          title="Units"
          trailing={
            <Segmented
              snug
              label="Units"
              options={UNITS}
              value={massUnit}
              onChange={(unit) => logbook.settings.update({ massUnit: unit })}
            />
          }
        />
      </RowGroup>
      <SoundSettings />
      <HandsFreeSettings />
      <AccountSection />
      <RowGroup label="App">
        <ItemRow
          icon={FileSpreadsheet}
          title="Export CSV"
          onPress={() => router.navigate('/export')}
        />
        <ItemRow icon={Info} title="About Tautline" detail={`Version ${phone.appVersion}`} />
      </RowGroup>
    </Page>
  );
}
