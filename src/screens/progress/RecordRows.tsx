import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Trophy from 'lucide-react-native/icons/trophy';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, Txt, type Glyph } from '@/components/ui';
import { formatDay, formatVelocity } from '@/domain/format';
import { fastestAt, heaviestOf, type Bests, type Mark } from '@/domain/strength/bests';
import { formatMass } from '@/domain/units';
import { useSettings } from '@/state/useSettings';

interface RecordRowsProps {
  exerciseId: string;
  bests: Bests;
  /** The load whose velocity record is shown. */
  loadKg: number;
}

/** All-time records. Each leads to the session in which it was set. */
export function RecordRows({ exerciseId, bests, loadKg }: RecordRowsProps): ReactElement {
  const { massUnit } = useSettings();
  const heaviest = heaviestOf(bests);
  const fastest = fastestAt(bests, loadKg);
  const { power } = bests;
  return (
    <RowGroup label="Records">
      {heaviest && (
        <RecordRow
          icon={Weight}
          title="Heaviest load"
          figure={formatMass(heaviest.loadKg, massUnit)}
          mark={heaviest}
        />
      )}
      {fastest && (
        <RecordRow
          icon={Gauge}
          title={`Fastest at ${formatMass(loadKg, massUnit)}`}
          figure={`${formatVelocity(fastest.velocityMs)} m/s`}
          mark={fastest}
        />
      )}
      {power && (
        <RecordRow
          icon={Zap}
          title="Peak power"
          figure={`${Math.round(power.powerW)} W`}
          mark={power}
        />
      )}
      <ItemRow
        icon={Trophy}
        title="Squad ranking"
        onPress={() => router.navigate(`/ranking?exerciseId=${exerciseId}`)}
      />
    </RowGroup>
  );
}

interface RecordRowProps {
  icon: Glyph;
  title: string;
  figure: string;
  mark: Mark;
}

function RecordRow({ figure, mark, ...row }: RecordRowProps): ReactElement {
  return (
    <ItemRow
      {...row}
      detail={formatDay(mark.at)}
      trailing={
        <Txt type="cardTitle" digits>
          {figure}
        </Txt>
      }
      onPress={() => router.navigate(`/session/${mark.sessionId}`)}
    />
  );
}
