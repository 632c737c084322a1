import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Entrance, Scrim } from './Entrance';
import { Txt } from './Txt';
import { useAndroidBack } from './useAndroidBack';
import { useAnnouncement } from './useAnnouncement';
import { CORNER, SPACE, useColours } from '@/theme';

interface Question {
  title: string;
  message: string;
  /** The labels of the two answers. */
  yes: string;
  no?: string;
  danger?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;
type OpenQuestion = Question & { answer: (yes: boolean) => void };

const AskContext = createContext<Ask | null>(null);

/** Puts a yes-or-no question in the app's dialog. */
export function useAsk(): Ask {
  const ask = use(AskContext);
  if (!ask) throw new Error('useAsk needs a Questions provider above it.');
  return ask;
}

export function Questions({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<OpenQuestion[]>([]);
  const [open] = queue;
  const ask: Ask = (question) =>
    new Promise((resolve) => {
      Keyboard.dismiss();
      const answer = (yes: boolean): void => {
        setQueue((waiting) => waiting.slice(1));
        resolve(yes);
      };
      setQueue((waiting) => [...waiting, { ...question, answer }]);
    });
  return (
    <AskContext value={ask}>
      {/* Were it collapsable, each question would move the native screens to a new parent. */}
      <View collapsable={false} aria-hidden={open !== undefined} style={styles.app}>
        {children}
      </View>
      {open && <Dialog {...open} />}
    </AskContext>
  );
}

function Dialog({
  title,
  message,
  yes,
  no = 'Cancel',
  danger,
  answer,
}: OpenQuestion): ReactElement {
  const { card } = useColours();
  const decline = (): void => answer(false);
  useAndroidBack(decline);
  useAnnouncement(`${title} ${message}`);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      accessibilityViewIsModal
      onAccessibilityEscape={decline}
      style={StyleSheet.absoluteFill}
    >
      <Scrim />
      <ScrollView contentContainerStyle={styles.centre}>
        <Entrance by="swell" style={[styles.dialog, { backgroundColor: card }]}>
          <Txt role="heading" type="subheading">
            {title}
          </Txt>
          <Txt colour="muted" style={styles.message}>
            {message}
          </Txt>
          <Button
            small
            kind={danger ? 'danger' : 'main'}
            label={yes}
            onPress={() => answer(true)}
          />
          <Button small kind="plain" label={no} onPress={decline} />
        </Entrance>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACE.s,
    padding: SPACE.xl,
    borderRadius: CORNER.dialog,
  },
  message: { marginBottom: SPACE.m },
});
