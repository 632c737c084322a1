import Cake from 'lucide-react-native/icons/cake';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconChip, Panel, Row, Tag, Txt, type Glyph } from '@/components/ui';
import type { Athlete } from '@/domain/records';
import { formatMass } from '@/domain/units';
import { useSettings } from '@/state/useSettings';

/** A longer name may be cut short in the page's title, so it is given here whole. */
const TITLE_LENGTH = 24;

export function ProfilePanel({ athlete }: { athlete: Athlete }): ReactElement {
  const { massUnit } = useSettings();
  const { name, bodyMassKg, birthYear, groups, notes } = athlete;
  return (
    <Panel testID="profile">
      {name.length > TITLE_LENGTH && <Txt type="cardTitle">{name}</Txt>}
      <Row wrap>
        <Fact
          icon={Weight}
          label="Body mass"
          value={bodyMassKg && formatMass(bodyMassKg, massUnit)}
        />
        <Fact icon={Cake} label="Born" value={birthYear} />
      </Row>
      {groups.length > 0 && (
        <Row wrap gap="s">
          {groups.map((group) => (
            <Tag key={group} label={group} />
          ))}
        </Row>
      )}
      {notes ? <Txt colour="muted">{notes}</Txt> : null}
    </Panel>
  );
}

interface FactProps {
  icon: Glyph;
  label: string;
  value: string | number | null;
}

function Fact({ icon, label, value }: FactProps): ReactElement {
  return (
    <Row accessible style={styles.fact}>
      <IconChip icon={icon} />
      <Column>
        <Txt type="cardTitle" colour={value ? 'text' : 'muted'}>
          {value ?? 'Not set'}
        </Txt>
        <Txt type="caption" colour="muted">
          {label}
        </Txt>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1 },
});
