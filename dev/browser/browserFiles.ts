import type { Files, PickedFile } from '@/ports/files';
import { getDocumentAsync } from 'expo-document-picker';

export interface BrowserFiles extends Files {
  /** A file that grows past this fails, as on a full disk. */
  roomBytes: number;
  /** The names of files that were begun, and neither shared nor discarded. */
  unfinished(): string[];
}

/** Time for the browser to read a download before its address is withdrawn. */
const DOWNLOAD_MS = 60_000;

function download(name: string, parts: Blob[]): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob(parts, { type: 'text/csv' }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
}

async function pick(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A download stands in for the share sheet. */
export function createBrowserFiles(): BrowserFiles {
  const drafts = new Map<Blob[], string>();
  const files: BrowserFiles = {
    roomBytes: Infinity,
    unfinished: () => [...drafts.values()],
    pick,
    create(name) {
      const parts: Blob[] = [];
      let sizeBytes = 0;
      drafts.set(parts, name);
      return {
        append(text) {
          const part = new Blob([text]);
          sizeBytes += part.size;
          if (sizeBytes > files.roomBytes) throw new Error('ENOSPC (No space left on device)');
          parts.push(part);
        },
        async share() {
          download(name, parts);
          drafts.delete(parts);
        },
        discard: () => void drafts.delete(parts),
      };
    },
  };
  return files;
}
