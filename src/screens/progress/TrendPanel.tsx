import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TrendChart } from '@/components/charts/TrendChart';
import { Column, Panel, Row, Tag, Txt, useNarrow } from '@/components/ui';
import { countOf, formatChange, formatDate } from '@/domain/format';
import type { Dated } from '@/domain/strength/trends';

interface TrendPanelProps {
  title: string;
  /** Oldest first, in `unit`. */
  trend: readonly Dated[];
  unit: string;
  formatValue: (value: number) => string;
  /** What it takes to get a chart, shown while there are fewer than two points. */
  needs: string;
  /** A control at the right of the figure. */
  children?: ReactNode;
}

/** A figure's latest value, its change, and its chart. */
export function TrendPanel({
  title,
  trend,
  unit,
  formatValue,
  needs,
  children,
}: TrendPanelProps): ReactElement {
  const narrow = useNarrow();
  const [first, second] = trend;
  const values = trend.map(({ value }) => formatValue(value));
  const latest = values.at(-1);
  const change = Number(latest) - Number(values[0]);

  return (
    <Panel>
      <Row wrap={narrow}>
        <Column accessible grow style={narrow && styles.wholeRow} testID={`trend: ${title}`}>
          <Txt type="caption" colour="muted">
            {title}
          </Txt>
          <Txt type="heading" digits>
            {latest ?? 'None yet'}
            {latest && <Txt type="caption" colour="muted">{` ${unit}`}</Txt>}
          </Txt>
        </Column>
        {children}
      </Row>
      {first && second ? (
        <>
          <Row>
            <Tag
              icon={change > 0 ? TrendingUp : change < 0 ? TrendingDown : Equal}
              label={`${change ? `${formatChange(change, formatValue)} ${unit}` : 'No change'} since ${formatDate(first.at)}`}
            />
          </Row>
          <TrendChart
            trend={trend}
            formatValue={formatValue}
            summary={`${title} over ${countOf(trend.length, 'session')} since ${formatDate(first.at)}: from ${values[0]} to ${latest} ${unit}.`}
          />
        </>
      ) : (
        <Txt type="caption" colour="muted">
          {needs}
        </Txt>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  wholeRow: { minWidth: '100%' },
});
