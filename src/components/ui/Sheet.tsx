import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance, Scrim } from './Entrance';
import { Column, Row } from './Flex';
import { Overlay } from './Overlay';
import { LIST_CONTENT } from './Page';
import { SquareButton } from './SquareButton';
import { Txt } from './Txt';
import { useCramped } from './useCramped';
import { CORNER, SPACE, useColours } from '@/theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

/** Rises over the screen while it is mounted. Close it before asking a question with `useAsk`. */
export function Sheet({ title, onClose, footer, list, children }: SheetProps): ReactElement {
  const { sheet } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  const cramped = useCramped();
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, { paddingTop: top + (cramped ? 0 : SPACE.xxl) }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Entrance
          by="rise"
          style={[styles.sheet, { backgroundColor: sheet, paddingBottom: bottom }]}
        >
          {!cramped && (
            <Row style={styles.header}>
              <Column grow>
                <Txt role="heading" type="subheading" numberOfLines={2}>
                  {title}
                </Txt>
              </Column>
              <SquareButton icon={X} label="Close" onPress={onClose} />
            </Row>
          )}
          {list ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && !cramped && (
            <Column gap="s" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: CORNER.dialog,
    borderTopRightRadius: CORNER.dialog,
  },
  header: { padding: SPACE.gutter, paddingBottom: SPACE.m },
  content: { ...LIST_CONTENT, gap: SPACE.l },
  footer: { padding: SPACE.gutter, paddingTop: SPACE.xs },
});
