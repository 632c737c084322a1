import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
/** How far a second tap may stray from the first. */
const REACH = 32;

interface Tap {
  left: number;
  top: number;
  untilMs: number;
}

interface Shield {
  noteTap(event: GestureResponderEvent): void;
  raise(): void;
}

const ShieldContext = createContext<Shield | null>(null);

/**
 * Returns what a control calls when it is pressed. The shield rises when the caller goes, or when
 * its `meaning` changes.
 */
export function useTapShield(meaning?: string): Shield['noteTap'] | undefined {
  const shield = use(ShieldContext);
  useLayoutEffect(() => shield?.raise, [shield, meaning]);
  return shield?.noteTap;
}

/**
 * When a tap changes what is under the finger, covers that spot for a moment. Otherwise a double
 * tap on End set would go on to press Next set, and one on Save whatever the form had hidden.
 */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const lastTap = useRef<Tap | null>(null);
  const [covered, setCovered] = useState<Tap | null>(null);
  const [shield] = useState<Shield>(() => ({
    // A press by keyboard or screen reader has no place.
    noteTap: ({ nativeEvent: { pageX = -REACH, pageY = -REACH } }) => {
      const untilMs = Date.now() + DOUBLE_TAP_MS;
      lastTap.current = { left: pageX - REACH, top: pageY - REACH, untilMs };
    },
    raise: () => {
      if (lastTap.current && Date.now() < lastTap.current.untilMs) setCovered(lastTap.current);
    },
  }));
  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setCovered(null), covered.untilMs - Date.now());
    return () => clearTimeout(timer);
  }, [covered]);

  return (
    <ShieldContext value={shield}>
      {children}
      <ScreenInFront />
      {covered && (
        <View
          style={[styles.cover, { left: covered.left, top: covered.top }]}
          collapsable={false}
        />
      )}
    </ShieldContext>
  );
}

/** A covered screen keeps its controls, so a change of screen has to raise the shield itself. */
function ScreenInFront(): null {
  useTapShield(usePathname());
  return null;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
