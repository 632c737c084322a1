import CircleStop from 'lucide-react-native/icons/circle-stop';
import Speech from 'lucide-react-native/icons/speech';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { SecondsRow } from './SecondsRow';
import { RowGroup, SwitchRow } from '@/components/ui';
import { formatVelocity } from '@/domain/format';
import { LIMITS } from '@/domain/records';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';

const EXAMPLE_VELOCITY_MS = 0.75;

export function HandsFreeSettings(): ReactElement {
  const { logbook, cues } = useServices();
  const { autoEndSet, autoEndSec, speakVelocity, audioOn, volume } = useSettings();
  const switchSpeech = (on: boolean): void => {
    logbook.settings.update({ speakVelocity: on });
    if (on && audioOn) cues.speak(formatVelocity(EXAMPLE_VELOCITY_MS), volume);
  };

  return (
    <RowGroup label="Hands free">
      <SwitchRow
        icon={CircleStop}
        title="End sets automatically"
        detail={`After ${autoEndSec} s of stillness`}
        on={autoEndSet}
        onChange={(on) => logbook.settings.update({ autoEndSet: on })}
      />
      {autoEndSet && (
        <SecondsRow
          icon={Timer}
          title="Stillness time"
          hint="Make it longer than your longest pause between repetitions."
          bounds={LIMITS.autoEndSec}
          usual={[5, 10, 20, 30]}
          seconds={autoEndSec}
          onChange={(seconds) => logbook.settings.update({ autoEndSec: seconds })}
        />
      )}
      <SwitchRow
        icon={Speech}
        title="Speak the velocity"
        detail={audioOn ? 'After each repetition’s beep' : 'Silent while audio cues are off'}
        on={speakVelocity}
        onChange={switchSpeech}
      />
    </RowGroup>
  );
}
