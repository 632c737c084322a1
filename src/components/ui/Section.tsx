import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './Flex';
import { Panel } from './Panel';
import { Txt } from './Txt';
import { SPACE, useColours } from '@/theme';

interface SectionProps {
  label?: string;
  children?: ReactNode;
}

/** Content under a capital label. */
export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <Column gap="s">
      {label ? (
        <Txt role="heading" aria-level={2} type="capitals" colour="muted" style={styles.label}>
          {label}
        </Txt>
      ) : null}
      {children}
    </Column>
  );
}

/** Rows in one card, with a rule between them. */
export function RowGroup({ label, children }: SectionProps): ReactElement {
  const { border } = useColours();
  return (
    <Section label={label}>
      <Panel style={styles.group}>
        {Children.map(Children.toArray(children), (row, place) => (
          <Fragment>
            {place > 0 && <View style={[styles.rule, { backgroundColor: border }]} />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACE.s, marginLeft: SPACE.xs },
  group: { paddingVertical: SPACE.xs, gap: 0 },
  rule: { height: 1 },
});
