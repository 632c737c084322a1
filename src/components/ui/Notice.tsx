import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './Flex';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';
import { CORNER, SPACE, useColours } from '@/theme';

interface NoticeProps {
  title: string;
  message?: string;
  /** Something went wrong: drawn in the danger colours and read out at once. */
  problem?: boolean;
  icon?: Glyph;
  /** Small buttons. */
  children?: ReactNode;
}

export function Notice({ title, message, problem, icon, children }: NoticeProps): ReactElement {
  const colours = useColours();
  useAnnouncement(problem ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Column
      role={problem ? 'alert' : 'status'}
      gap="m"
      style={[styles.notice, { backgroundColor: problem ? colours.dangerWash : colours.wash }]}
    >
      <Row style={styles.top}>
        <Icon
          icon={icon ?? (problem ? TriangleAlert : Info)}
          colour={problem ? 'danger' : 'accent'}
        />
        <Column grow>
          <Txt type="strong">{title}</Txt>
          {message ? <Txt type="caption">{message}</Txt> : null}
        </Column>
      </Row>
      {children && <Row gap="s">{children}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.l, borderRadius: CORNER.field },
  top: { alignItems: 'flex-start' },
});
