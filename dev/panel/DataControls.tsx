import { useTransition, type ReactElement } from 'react';
import { TEST_LOGIN } from '../firebase/project';
import type { DevHandle } from '../standIns';
import { PanelSwitch } from './inputs';

export function DataControls({ storage, backend, loadSample }: DevHandle): ReactElement {
  const [loading, startLoading] = useTransition();

  async function erase(): Promise<void> {
    if (!confirm('Erase everything that the app has stored in this browser?')) return;
    await storage.erase();
    location.replace('/');
  }

  return (
    <section>
      <h2>Data</h2>
      <div>
        <button disabled={loading} onClick={() => startLoading(loadSample)}>
          {loading ? 'Loading…' : 'Load sample squad'}
        </button>
        <button onClick={erase}>Erase all</button>
        <PanelSwitch label="Disk full" onChange={storage.setDiskFull} />
      </div>
      {backend ? (
        <p>
          Test login: <code>{TEST_LOGIN.email}</code> with <code>{TEST_LOGIN.password}</code>
        </p>
      ) : (
        <p>Sign-in is off: the Firebase emulators did not start.</p>
      )}
    </section>
  );
}
