import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileDraft, Files, PickedFile } from '@/ports/files';

/** The app that a file was shared with may still be reading it after the share sheet closes. */
const KEEP_SHARED_MS = 60 * 60 * 1000;
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

function tidyExportFolder(): Directory {
  const folder = new Directory(Paths.cache, 'exports');
  folder.create({ idempotent: true });
  for (const entry of folder.list()) {
    if (Date.now() - (entry.info().modificationTime ?? 0) > KEEP_SHARED_MS) entry.delete();
  }
  return folder;
}

function create(name: string): FileDraft {
  const file = new File(tidyExportFolder(), name);
  file.create({ overwrite: true });
  // On a full disk a handle throws, where appending with File.write raises a native exception on iOS.
  const handle = file.open();
  const utf8 = new TextEncoder();
  let open = true;
  const close = (): void => {
    if (open) handle.close();
    open = false;
  };
  return {
    append: (text) => handle.writeBytes(utf8.encode(text)),
    async share() {
      close();
      await shareAsync(file.uri, { ...CSV_TYPE, dialogTitle: name });
    },
    discard() {
      if (file.exists) file.delete();
      close();
    },
  };
}

async function pick(): Promise<PickedFile | null> {
  // Any type can be picked, because mail and cloud apps label a CSV file in many ways.
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { name: asset.name, sizeBytes: copy.size, bytes: () => copy.bytes() };
}

export function createPhoneFiles(): Files {
  return { create, pick };
}
