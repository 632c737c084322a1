import type { DevHandle } from '../standIns';

/** In a desktop window, shows the app in a phone-sized frame and returns true. */
export function showPhoneFrame(): boolean {
  return false;
}

export function mountPanel(_handle: DevHandle): void {}
