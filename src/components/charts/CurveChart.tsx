import { Line as Rule, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { CartesianChart, Line } from 'victory-native';
import { CurveCursor } from './CurveCursor';
import { PHASE_SHADES } from './PhaseLegend';
import { useChartLook } from './useChartLook';
import { useCursorGesture } from './useCursorGesture';
import { axisRange, type CurvePoint, type Phase, type Signal } from '@/domain/curves';
import { PAGE_WIDTH, useColours, type ColourRole } from '@/theme';

interface CurveChartProps {
  points: CurvePoint[];
  signal: Signal;
  phases: readonly Phase[];
  ink: ColourRole;
  /** About this many values are marked on the axis. */
  ticks: number;
  /** The place of the point under the cursor. Charts that share it move together. */
  cursor: SharedValue<number>;
}

/** Every curve leaves room for this label, so that their time axes line up. */
const WIDEST_LABEL = '-0000';
const Y_KEYS: 'value'[] = ['value'];
/** Keeps the line's own width inside the plot. */
const INSET = { top: 4, bottom: 4 };

/** One signal against time, over its shaded phases. */
export function CurveChart({
  points,
  signal,
  phases,
  ink,
  ticks,
  cursor,
}: CurveChartProps): ReactElement {
  const colours = useColours();
  const { width } = useWindowDimensions();
  const look = useChartLook(WIDEST_LABEL);
  const { gesture, setBounds } = useCursorGesture(points, cursor);

  return (
    <CartesianChart
      data={points}
      xKey="timeS"
      yKeys={Y_KEYS}
      padding={{ ...look.padding, right: 6 }}
      domain={{ y: axisRange(points, signal) }}
      domainPadding={INSET}
      xAxis={{ ...look.xAxis, tickCount: width < PAGE_WIDTH ? 3 : 7 }}
      yAxis={[{ ...look.yAxis, tickCount: ticks }]}
      customGestures={gesture}
      gestureHandlerConfig={{ touchAction: 'pan-y' }}
      onChartBoundsChange={setBounds}
      renderOutside={({ points: drawn, chartBounds }) => (
        <CurveCursor
          points={drawn.value}
          bounds={chartBounds}
          cursor={cursor}
          colours={{ dot: colours[ink], ring: colours.card, rule: colours.fieldEdge }}
        />
      )}
    >
      {({ points: drawn, xScale, yScale, chartBounds: { left, right, top, bottom } }) => (
        <>
          {phases.map(({ name, fromS, toS }) => (
            <Rect
              key={name}
              x={xScale(fromS)}
              y={top}
              width={xScale(toS) - xScale(fromS)}
              height={bottom - top}
              color={colours[PHASE_SHADES[name].role]}
              opacity={PHASE_SHADES[name].opacity}
            />
          ))}
          <Rule
            p1={{ x: left, y: yScale(0) }}
            p2={{ x: right, y: yScale(0) }}
            color={colours.fieldEdge}
            strokeWidth={1}
          />
          <Line points={drawn.value} color={colours[ink]} strokeWidth={2.5} strokeJoin="round" />
        </>
      )}
    </CartesianChart>
  );
}
