import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Flex';
import { IconChip, type Glyph } from './Icon';
import { Txt } from './Txt';
import { SPACE } from '@/theme';

interface BlankProps {
  icon: Glyph;
  title: string;
  message: string;
  /** The button that leads on. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, message, children }: BlankProps): ReactElement {
  return (
    <Column gap="m" style={styles.blank}>
      <IconChip icon={icon} size={64} />
      <Txt type="subheading" centred>
        {title}
      </Txt>
      <Txt colour="muted" centred>
        {message}
      </Txt>
      {children && (
        <Column gap="s" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xxl,
  },
  actions: { alignSelf: 'stretch', marginTop: SPACE.s },
});
