import { useStore } from 'zustand';
import { useServices } from '../services';
import type { LinkState } from './linkState';

/** The link's state. It changes on events, never on a frame. */
export function useLink(): LinkState {
  return useStore(useServices().link.store);
}
