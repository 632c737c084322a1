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
  recentTap(): Tap | null;
  raise(): void;
}

const ShieldContext = createContext<Shield | null>(null);

/**
 * When a tap changes what is under the finger, covers that spot for a moment. Otherwise a double
 * tap on End set would go on to press Next set, and one on Save whatever the form had hidden.
 */
export function TapShield({ children }: { children: ReactNode }): ReactElement {
  const last = useRef<Tap | null>(null);
  const [raisings, setRaisings] = useState(0);
  const [shield] = useState<Shield>(() => ({
    // A press by keyboard or screen reader has no place.
    noteTap: ({ nativeEvent: { pageX = -REACH, pageY = -REACH } }) => {
      const untilMs = Date.now() + DOUBLE_TAP_MS;
      last.current = { left: pageX - REACH, top: pageY - REACH, untilMs };
    },
    recentTap: () => (last.current && Date.now() < last.current.untilMs ? last.current : null),
    raise: () => setRaisings((count) => count + 1),
  }));
  const screen = usePathname();

  return (
    <ShieldContext value={shield}>
      {children}
      <TapCover key={`${screen} ${raisings}`} />
    </ShieldContext>
  );
}

/**
 * Returns what a control calls when it is pressed; the shield then rises as that control goes. It
 * also rises when the given `meaning` of the controls under the finger changes.
 */
export function useTapShield(meaning?: string): Shield['noteTap'] {
  const shield = use(ShieldContext);
  const pressed = useRef(false);
  useLayoutEffect(
    () => () => {
      if ((meaning || pressed.current) && shield?.recentTap()) shield.raise();
    },
    [shield, meaning],
  );
  return (event) => {
    pressed.current = true;
    shield?.noteTap(event);
  };
}

/** Covers the tap that made it appear. Its parent must fill the window. */
export function TapCover(): ReactElement | null {
  const shield = use(ShieldContext);
  const [tap, setTap] = useState(() => shield?.recentTap());
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), tap.untilMs - Date.now());
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  return <View collapsable={false} style={[styles.cover, { left: tap.left, top: tap.top }]} />;
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', zIndex: 1, width: 2 * REACH, height: 2 * REACH },
});
