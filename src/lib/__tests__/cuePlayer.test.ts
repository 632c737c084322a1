import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { createCuePlayer } from '../cuePlayer';
import { CUE_TONES, cueLengthMs } from '@/domain/cueTones';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
for (const cue of Object.keys(CUE_TONES))
  jest.doMock(`../../../assets/sounds/${cue}.wav`, () => cue);
jest.useFakeTimers();

/** Like the phone's players, these are silent when played from anywhere but the start. */
function setUp() {
  const heard: string[] = [];
  const finish: Record<string, () => void> = {};
  const report = jest.fn();
  jest.mocked(speak).mockImplementation((text) => void heard.push(text));
  (createAudioPlayer as jest.Mock).mockImplementation((cue: string) => {
    let atStart = true;
    return {
      addListener: (_: string, listener: (status: object) => void) =>
        (finish[cue] = () => listener({ didJustFinish: true })),
      seekTo: () => Promise.resolve().then(() => (atStart = true)),
      pause() {},
      play() {
        if (atStart) heard.push(cue);
        atStart = false;
      },
    };
  });
  return { cues: createCuePlayer({ report }), heard, finish, report };
}

test('cues mix with music and sound on silent', () => {
  setUp();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a cue sounds within the call, again after it has ended, and restarts while it plays', async () => {
  const { cues, heard, finish } = setUp();
  cues.play('single', 1);
  finish.single();
  await jest.runAllTimersAsync();
  cues.play('single', 1);
  expect(heard).toEqual(['single', 'single']);
  cues.play('single', 1);
  await jest.runAllTimersAsync();
  expect(heard).toHaveLength(3);
});

test('the target chime follows the tone, and only the latest velocity is spoken after both', async () => {
  const { cues, heard } = setUp();
  cues.play('long', 1);
  cues.speak('0.80', 1);
  cues.play('target', 1);
  cues.speak('0.61', 1);
  await jest.advanceTimersByTimeAsync(cueLengthMs('long'));
  expect(heard).toEqual(['long']);
  await jest.advanceTimersByTimeAsync(cueLengthMs('target'));
  expect(heard).toEqual(['long', 'target']);
  await jest.runAllTimersAsync();
  expect(heard).toEqual(['long', 'target', '0.61']);
});

test('a failure is reported, and never thrown into the set', async () => {
  const { cues, report } = setUp();
  const failure = new Error('No speech engine');
  jest.mocked(speak).mockImplementation(() => {
    throw failure;
  });
  cues.speak('0.80', 1);
  await jest.runAllTimersAsync();
  expect(report).toHaveBeenCalledWith(failure, 'device');
});
