import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '@/ports/network';

export function createNetwork(): Network {
  // Left alone, NetInfo polls a Google address to learn whether the internet can be reached.
  configure({ reachabilityShouldRun: () => false });
  return {
    onOnline: (listener) =>
      addEventListener(({ isConnected }) => {
        if (isConnected) listener();
      }),
  };
}
