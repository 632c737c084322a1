import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Dial } from './Dial';
import {
  Button,
  Column,
  IconChip,
  LIST_CONTENT,
  Page,
  Panel,
  Row,
  Section,
  Tag,
  Txt,
} from '@/components/ui';
import { formatHundredths, lapsOf, MOST_LAPS, type Lap } from '@/domain/stopwatch';
import { EncoderPill } from '@/screens/device/EncoderPill';
import { useStopwatch } from '@/state/useStopwatch';
import { SPACE } from '@/theme';

export function StopwatchScreen(): ReactElement {
  const { watch, running, press } = useStopwatch();
  const paused = !running && watch.countedMs > 0;
  const laps = lapsOf(watch);

  const buttons = (
    <Row>
      <Button
        grow
        kind={paused ? 'plain' : 'soft'}
        icon={paused ? RotateCcw : Flag}
        label={paused ? 'Reset' : 'Lap'}
        disabled={running ? laps.length === MOST_LAPS : !paused}
        onPress={() => press(paused ? 'reset' : 'lap')}
      />
      <Button
        grow
        icon={running ? Pause : Play}
        label={running ? 'Pause' : 'Start'}
        onPress={() => press(running ? 'pause' : 'start')}
      />
    </Row>
  );

  return (
    <Page tab list title="Stopwatch" actions={<EncoderPill />} footer={buttons}>
      <FlatList
        tabIndex={0}
        data={laps}
        keyExtractor={({ number }) => String(number)}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="l">
            <Dial watch={watch} running={running} />
            <Section label="Laps" />
          </Column>
        }
        ListEmptyComponent={<NoLaps />}
        renderItem={({ item }) => <LapCard lap={item} />}
      />
    </Page>
  );
}

function NoLaps(): ReactElement {
  return (
    <Panel>
      <Row>
        <IconChip icon={Flag} />
        <Column grow>
          <Txt type="strong">No laps yet</Txt>
          <Txt type="caption" colour="muted">
            Tap Lap to mark a set or a rest. Time runs on when you leave the app.
          </Txt>
        </Column>
      </Row>
    </Panel>
  );
}

function LapCard({ lap }: { lap: Lap }): ReactElement {
  return (
    <Panel accessible testID="lap" style={styles.lap}>
      <Row>
        <Row grow wrap gap="s">
          <Txt type="strong">{`Lap ${lap.number}`}</Txt>
          {lap.mark && <Tag label={lap.mark} />}
        </Row>
        <Column style={styles.times}>
          <Txt type="subheading" digits>
            {formatHundredths(lap.lapMs)}
          </Txt>
          <Txt type="caption" colour="muted" digits>
            {`at ${formatHundredths(lap.splitMs)}`}
          </Txt>
        </Column>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_CONTENT, gap: SPACE.s },
  lap: { paddingVertical: SPACE.s },
  times: { alignItems: 'flex-end' },
});
