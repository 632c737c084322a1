import { useEffect, useState, type ReactElement } from 'react';
import type { DevHandle } from '../standIns';

const READ_EVERY_MS = 250;
const LAST_CUES = 8;

/** What the app has asked of the phone. */
export function PhoneLog({ cues, phoneRequests }: DevHandle): ReactElement {
  const [log, setLog] = useState('');
  useEffect(() => {
    const timer = setInterval(() => {
      const played = cues.played.slice(-LAST_CUES).map(({ cue }) => cue);
      const spoken = cues.spoken.at(-1);
      const settings = phoneRequests.settingsOpened.at(-1);
      const lines = [
        `Last cues: ${played.join(', ') || 'none yet'}`,
        spoken && `Last spoken: ${spoken}`,
        settings && `System settings opened: ${settings}`,
        phoneRequests.awakeHolds > 0 && 'The screen is kept awake.',
      ];
      setLog(lines.filter(Boolean).join('\n'));
    }, READ_EVERY_MS);
    return () => clearInterval(timer);
  }, [cues, phoneRequests]);

  return (
    <section>
      <h2>Phone</h2>
      <p>{log}</p>
    </section>
  );
}
