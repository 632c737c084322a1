import { useStore } from 'zustand';
import { useServices } from '../services';

/** Whether an encoder is connected. */
export function useLinkUp(): boolean {
  return useStore(useServices().link.store, ({ phase }) => phase === 'connected');
}
