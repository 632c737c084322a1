import { TRAINING_COLOURS } from '@/theme';

const DESKTOP_FROM = 840;
const MIRROR_EVERY_MS = 250;

/** The browser tests switch the frame and the panel off. */
export const panelIsOff = (): boolean => localStorage.getItem('devPanel') === 'off';

/** Gives the style sheet the theme's colours as variables. */
export function lendColours(element: HTMLElement): void {
  for (const [role, colour] of Object.entries(TRAINING_COLOURS)) {
    element.style.setProperty(`--${role}`, colour);
  }
}

/** In a desktop window, shows the app in a phone-sized frame and returns true. */
export function showPhoneFrame(): boolean {
  if (panelIsOff() || window.frameElement || window.innerWidth < DESKTOP_FROM) return false;
  const frame = document.createElement('iframe');
  frame.title = 'Tautline';
  frame.src = location.href;
  document.body.className = 'dev-desk';
  document.body.replaceChildren(frame);
  lendColours(document.body);

  // The address bar follows the app, so that a reload stays on the same screen.
  setInterval(() => {
    const shown = frame.contentWindow?.location;
    if (shown?.origin === location.origin && shown.href !== location.href) {
      history.replaceState(null, '', shown.href);
    }
  }, MIRROR_EVERY_MS);
  return true;
}
