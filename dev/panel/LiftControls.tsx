import { formatVelocity } from '@/domain/format';
import type { Trace } from '@/kinematics';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { pause, repetition, sequence, tiringSet, type Motion } from '../lifts';
import { parseTrace } from '../lifts/traceFile';
import type { DevHandle } from '../standIns';
import { Range } from './inputs';

/** The scripted lifter is this strong, or strong enough for the load on the bar. */
const USUAL_MAX_KG = 140;
const USUAL_LOAD_KG = 60;

export function LiftControls({ encoder, services }: DevHandle): ReactElement {
  const connected = useStore(services.link.store, ({ phase }) => phase === 'connected');
  const [mpvMs, setMpvMs] = useState(0.8);
  const [playing, setPlaying] = useState<string[]>([]);
  const [problem, setProblem] = useState('');

  async function play(name: string, movement: Motion | Trace): Promise<void> {
    setProblem('');
    setPlaying((names) => [...names, name]);
    await encoder.play(movement);
    setPlaying((names) => names.slice(1));
  }

  function playSet(): void {
    const { workout } = services.training.store.getState();
    const loadKg = workout?.lifters[0].loadKg ?? USUAL_LOAD_KG;
    const oneRepMaxKg = Math.max(USUAL_MAX_KG, loadKg * 1.15);
    void play('a set of six squats', tiringSet({ loadKg, oneRepMaxKg, seed: Date.now() }));
  }

  function playRep(): void {
    const squat = repetition({ mpvMs, distanceM: 0.55, lowerFirst: true });
    void play(`a rep at ${formatVelocity(mpvMs)} m/s`, sequence(squat, pause(0.5)));
  }

  function playFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    file
      ?.text()
      .then((text) => play(file.name, parseTrace(text)))
      .catch((error: Error) => setProblem(error.message));
    input.value = '';
  }

  const idle = connected ? 'The bar is still.' : 'Connect the scripted encoder in the app first.';
  return (
    <section>
      <h2>Lift</h2>
      <Range
        label="Rep velocity"
        shown={`${formatVelocity(mpvMs)} m/s`}
        value={mpvMs}
        min={0.15}
        max={2}
        step={0.01}
        onChange={setMpvMs}
      />
      <div>
        <button className="main" onClick={playSet}>
          Play a set
        </button>
        <button className="main" onClick={playRep}>
          Play one rep
        </button>
      </div>
      <div>
        <label className="file">
          Play a t_ms,pos_um file
          <input type="file" accept=".csv,.txt" onChange={({ target }) => playFile(target)} />
        </label>
        <button disabled={playing.length === 0} onClick={encoder.stop}>
          Stop playing
        </button>
      </div>
      <p role="status">{problem || (playing[0] ? `Playing ${playing[0]}…` : idle)}</p>
    </section>
  );
}
