import { useState } from 'react';
import { loadField, loadText } from '@/domain/fields';
import { useSettings } from '@/state/useSettings';

interface LoadText {
  /** Null while the text is not a load. */
  typedKg: number | null;
  field: {
    value: string;
    error: string | undefined;
    onChangeText: (text: string) => void;
    onFocus: () => void;
  };
}

/**
 * Holds a load as it is typed, and reports each valid one. The text gives way when `owner` changes,
 * or when the load is changed from elsewhere. Text that is no load brings back the one from before
 * the typing: a lift may start at any moment, and clearing "100" passes through 10 and 1.
 */
export function useLoadText(
  owner: string,
  loadKg: number,
  onLoad?: (loadKg: number) => void,
): LoadText {
  const { massUnit } = useSettings();
  const rule = loadField(massUnit);
  const [typed, setTyped] = useState<{ text: string; owner: string; loadKg: number } | null>(null);
  const [untouched, setUntouched] = useState({ owner, loadKg });
  if (untouched.owner !== owner) setUntouched({ owner, loadKg });
  const value =
    typed?.owner === owner && typed.loadKg === loadKg ? typed.text : loadText(loadKg, massUnit);
  const { data, error } = rule.safeParse(value);

  const onChangeText = (text: string): void => {
    const reported = onLoad && (rule.safeParse(text).data ?? untouched.loadKg);
    setTyped({ text, owner, loadKg: reported ?? loadKg });
    if (reported !== undefined) onLoad?.(reported);
  };
  return {
    typedKg: data ?? null,
    field: {
      value,
      error: error?.issues[0]?.message,
      onChangeText,
      onFocus: () => setUntouched({ owner, loadKg }),
    },
  };
}
