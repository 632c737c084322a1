import { useLayoutEffect, type Context, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Android's back button, or a screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A `Modal` on iOS is a presented view controller. One that opens as another closes never shows,
 * and two that close together leave the first in the way of every touch. Plain views do neither.
 */
function WindowLayer({ onClose, children }: OverlayProps): ReactElement {
  // Without this, a list in the layer counts as nested in the page's own scroll view.
  const { Context: Scrolling } = ScrollView as unknown as { Context: Context<null> };
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Scrolling value={null}>{children}</Scrolling>
      </View>
    </FullWindowOverlay>
  );
}

/** Covers the whole window while it is mounted. Any number can open and close at once. */
export function Overlay(props: OverlayProps): ReactElement {
  if (Platform.OS === 'ios') return <WindowLayer {...props} />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.label}
      onRequestClose={props.onClose}
    >
      {props.children}
    </Modal>
  );
}
