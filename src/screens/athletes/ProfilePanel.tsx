import Cake from 'lucide-react-native/icons/cake';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconChip, Panel, Row, Tag, Txt, type Glyph } from '@/components/ui';
import type { Athlete } from '@/domain/records';
import { formatMass } from '@/domain/units';
import { useSettings } from '@/state/useSettings';

export function ProfilePanel({ athlete }: { athlete: Athlete }): ReactElement {
  const { massUnit } = useSettings();
  const { bodyMassKg, birthYear, groups, notes } = athlete;
  return (
    <Panel testID="profile">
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
