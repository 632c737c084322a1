import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { ItemRow, RowGroup, Sheet } from '@/components/ui';
import { CUE_TONES } from '@/domain/cueTones';
import type { Cue } from '@/domain/cues';
import { useServices } from '@/state/services';
import { useSettings } from '@/state/useSettings';
import { useColours, type ColourRole } from '@/theme';

interface CueMeaning {
  cue: Cue;
  title: string;
  detail: string;
  ink: ColourRole;
}

const MEANINGS: Record<string, CueMeaning[]> = {
  'During a set': [
    { cue: 'single', title: 'Repetition counted', detail: 'One beep', ink: 'good' },
    {
      cue: 'double',
      title: 'Near the loss limit',
      detail: 'Two beeps, within 5 points',
      ink: 'near',
    },
    { cue: 'long', title: 'Loss limit reached', detail: 'A long tone: rack the bar', ink: 'limit' },
    { cue: 'low', title: 'Under the velocity zone', detail: 'Two falling notes', ink: 'accent' },
    { cue: 'target', title: 'Target reps done', detail: 'Three rising notes', ink: 'accent' },
  ],
  'During rest': [
    { cue: 'restWarning', title: '10 seconds left', detail: 'Three ticks', ink: 'accent' },
    {
      cue: 'restOver',
      title: 'Rest is over',
      detail: 'A low note, then a high one',
      ink: 'accent',
    },
  ],
};

const DRAWING = {
  width: 56,
  height: 32,
  barHeight: 6,
  msPerPoint: 16.5,
  pointsPerOctave: 15,
  topHz: 2500,
};

/** Plays each cue, and says what it means. */
export function CueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { cues } = useServices();
  const { volume } = useSettings();
  return (
    <Sheet title="Sounds" onClose={onClose}>
      {Object.entries(MEANINGS).map(([when, meanings]) => (
        <RowGroup key={when} label={when}>
          {meanings.map(({ cue, title, detail, ink }) => (
            <ItemRow
              key={cue}
              icon={Play}
              title={title}
              detail={detail}
              trailing={<CueDrawing cue={cue} ink={ink} />}
              onPress={() => cues.play(cue, volume)}
            />
          ))}
        </RowGroup>
      ))}
    </Sheet>
  );
}

/** A cue's tones as bars: time runs to the right, and pitch upward. */
function CueDrawing({ cue, ink }: Pick<CueMeaning, 'cue' | 'ink'>): ReactElement {
  const colours = useColours();
  const { width, height, barHeight, msPerPoint, pointsPerOctave, topHz } = DRAWING;
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {CUE_TONES[cue].map(({ hz, atMs, forMs }) => (
          <Rect
            key={atMs}
            x={atMs / msPerPoint}
            y={Math.log2(topHz / hz) * pointsPerOctave}
            width={forMs / msPerPoint}
            height={barHeight}
            rx={barHeight / 2}
            fill={colours[ink]}
          />
        ))}
      </Svg>
    </View>
  );
}
