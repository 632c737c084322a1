import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './Flex';
import { LIST_CONTENT } from './Page';
import { SquareButton } from './SquareButton';
import { Txt } from './Txt';
import { CORNER, SPACE, useColours } from '@/theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** The child is a list that scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

/**
 * Rises over the screen while it is mounted. iOS presents one at a time, so a flow of several
 * steps changes one sheet's content, and closes it before it asks a question with `useAsk`.
 */
export function Sheet({ title, onClose, footer, list, children }: SheetProps): ReactElement {
  const { scrim, sheet } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: scrim, paddingTop: top + SPACE.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { backgroundColor: sheet, paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Column grow>
              <Txt role="heading" type="subheading" numberOfLines={2}>
                {title}
              </Txt>
            </Column>
            <SquareButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {list ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap="s" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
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
