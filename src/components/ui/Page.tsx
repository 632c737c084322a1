import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, Row } from './Flex';
import { SquareButton } from './SquareButton';
import { Txt } from './Txt';
import { goBack } from './goBack';
import { useCramped } from './useCramped';
import { PAGE_WIDTH, SPACE, useColours } from '@/theme';

interface PageProps {
  title: string;
  subtitle?: string;
  /** A tab has a larger title and no back button. */
  tab?: boolean;
  /** Controls at the right of the title. */
  actions?: ReactNode;
  /** Stays under the content and above the keyboard: the place of the main button. */
  footer?: ReactNode;
  /** The child scrolls by itself. Give its content `LIST_CONTENT`. */
  list?: boolean;
  children: ReactNode;
}

const COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: PAGE_WIDTH,
  alignSelf: 'center',
};

export const LIST_CONTENT = {
  paddingHorizontal: SPACE.gutter,
  paddingTop: SPACE.xs,
  paddingBottom: SPACE.xl,
} satisfies ViewStyle;

export function Page({
  title,
  subtitle,
  tab,
  actions,
  footer,
  list,
  children,
}: PageProps): ReactElement {
  const colours = useColours();
  const cramped = useCramped();
  return (
    <SafeAreaView
      edges={tab ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colours.page }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row style={[COLUMN, styles.header, cramped && styles.away]}>
          {!tab && <SquareButton icon={ChevronLeft} label="Back" onPress={goBack} />}
          <Column grow>
            <Txt role="heading" type={tab ? 'title' : 'heading'} numberOfLines={tab ? 1 : 2}>
              {title}
            </Txt>
            {subtitle ? (
              <Txt type="caption" colour="muted" numberOfLines={1}>
                {subtitle}
              </Txt>
            ) : null}
          </Column>
          {actions && <Row gap="s">{actions}</Row>}
        </Row>
        {list ? (
          <View style={[COLUMN, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[COLUMN, LIST_CONTENT, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[COLUMN, styles.footer, cramped && styles.away]}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  away: { display: 'none' },
  header: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.l, paddingBottom: SPACE.m },
  content: { flexGrow: 1, gap: SPACE.l },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.m, gap: SPACE.s },
});
