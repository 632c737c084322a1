import type { Files } from '@/ports/files';

/** A download stands in for the share sheet. */
export function createBrowserFiles(): Files {
  return {
    create: () => ({ append: () => {}, share: async () => {}, discard: () => {} }),
    pick: async () => null,
  };
}
