import { createRoot } from 'react-dom/client';
import type { DevHandle } from '../standIns';
import { DataControls } from './DataControls';
import { EncoderControls } from './EncoderControls';
import { LiftControls } from './LiftControls';
import { PhoneLog } from './PhoneLog';
import { lendColours, panelIsOff } from './phoneFrame';

/** Puts the controls beside the phone frame or, with no frame, behind a handle at the edge. */
export function mountPanel(handle: DevHandle): void {
  if (panelIsOff()) return;
  const page = window.frameElement?.ownerDocument ?? document;
  const host = page.createElement('div');
  host.id = 'dev-panel';
  lendColours(host);
  // The page around the frame outlives a reload of the app.
  page.getElementById(host.id)?.remove();
  page.body.append(host);

  createRoot(host).render(
    <details open={page !== document}>
      <summary aria-label="Control panel" />
      <aside>
        <h1>Control panel</h1>
        <LiftControls {...handle} />
        <EncoderControls {...handle} />
        <DataControls {...handle} />
        <PhoneLog {...handle} />
      </aside>
    </details>,
  );
}
