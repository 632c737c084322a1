import Slider from '@react-native-community/slider';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Volume from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CueSheet } from './CueSheet';
import { Column, IconChip, ItemRow, Row, RowGroup, SwitchRow, Txt } from '@/components/ui';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';
import { SPACE, TAP_TARGET, useColours } from '@/theme';

/** The slider stops short of silence, so cues that are switched on can always be heard. */
const VOLUME_PCT = { min: 10, max: 100, step: 5 };

export function SoundSettings(): ReactElement {
  const { logbook } = useServices();
  const { audioOn } = useSettings();
  const [listening, setListening] = useState(false);
  return (
    <>
      <RowGroup label="Sound">
        <SwitchRow
          icon={Bell}
          title="Audio cues"
          detail="Over your music, even on silent"
          on={audioOn}
          onChange={(on) => logbook.settings.update({ audioOn: on })}
        />
        {audioOn && <VolumeRow />}
        {audioOn && (
          <ItemRow
            icon={AudioLines}
            title="Test the sounds"
            detail="Hear each cue and what it means"
            onPress={() => setListening(true)}
          />
        )}
      </RowGroup>
      {listening && <CueSheet onClose={() => setListening(false)} />}
    </>
  );
}

function VolumeRow(): ReactElement {
  const { logbook, cues } = useServices();
  const { accent, fieldEdge } = useColours();
  const percent = Math.round(useSettings().volume * 100);
  const change = (chosen: number): void => logbook.settings.update({ volume: chosen / 100 });
  return (
    <Row style={styles.volume}>
      <IconChip icon={Volume} size={36} />
      <Column grow>
        <Slider
          aria-label="Volume"
          aria-valuemin={VOLUME_PCT.min}
          aria-valuemax={VOLUME_PCT.max}
          aria-valuenow={percent}
          accessibilityLabel="Volume"
          minimumValue={VOLUME_PCT.min}
          maximumValue={VOLUME_PCT.max}
          step={VOLUME_PCT.step}
          value={percent}
          tapToSeek
          onValueChange={change}
          onSlidingComplete={(chosen) => {
            change(chosen);
            cues.play('single', chosen / 100);
          }}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={fieldEdge}
          thumbTintColor={accent}
          style={styles.slider}
        />
      </Column>
      <Txt colour="muted" digits style={styles.percent}>{`${percent}%`}</Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  volume: { paddingVertical: SPACE.s },
  slider: { height: TAP_TARGET },
  percent: { minWidth: TAP_TARGET, textAlign: 'right' },
});
