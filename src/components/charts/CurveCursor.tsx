import { Circle, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import type { ChartBounds, PointsArray } from 'victory-native';

interface CurveCursorProps {
  points: PointsArray;
  bounds: ChartBounds;
  cursor: SharedValue<number>;
  colours: { dot: string; ring: string; rule: string };
}

export function CurveCursor({ points, bounds, cursor, colours }: CurveCursorProps): ReactElement {
  const x = useDerivedValue(() => points[cursor.get()]?.x ?? bounds.left);
  const y = useDerivedValue(() => points[cursor.get()]?.y ?? bounds.bottom);
  const ruleX = useDerivedValue(() => x.get() - 0.5);
  return (
    <>
      <Rect
        x={ruleX}
        y={bounds.top}
        width={1}
        height={bounds.bottom - bounds.top}
        color={colours.rule}
      />
      <Circle cx={x} cy={y} r={7} color={colours.ring} />
      <Circle cx={x} cy={y} r={5} color={colours.dot} />
    </>
  );
}
