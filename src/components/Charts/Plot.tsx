import type { ReactNode } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import type { ChartPage } from '../../../domain/logbook/charts';
import { colors } from '../../theme';

/** Room above and below the lines, for a dot and for the scale's numbers. */
const MARGIN = 8;
const SCALE_HEIGHT = 84;
export const PLOT_HEIGHT = SCALE_HEIGHT + 2 * MARGIN;
/** The lines across the chart, from the top down, as shares of its height. */
export const GRID = [1, 0.5, 0];

const BAR_SHARE = 0.68;
const EMPTY_BAR_HEIGHT = 2;
const LOWEST_BAR_HEIGHT = 4;

export type Shape = 'bars' | 'line';

interface MarksProps {
  chart: ChartPage;
  selected: number;
}

export function Plot({
  shape,
  ...marks
}: MarksProps & { shape: Shape }): ReactNode {
  return (
    <Svg aria-hidden width="100%" height={PLOT_HEIGHT}>
      {GRID.map(share => (
        <Line
          key={share}
          x1="0"
          x2="100%"
          y1={yOf(share)}
          y2={yOf(share)}
          stroke={colors.border}
        />
      ))}
      {shape === 'bars' ? <Bars {...marks} /> : <Dots {...marks} />}
    </Svg>
  );
}

function Bars({ chart: { points, top }, selected }: MarksProps): ReactNode {
  return points.map(({ value = 0, isUnfinished }, index) => {
    const height = value
      ? Math.max(LOWEST_BAR_HEIGHT, (value / top) * SCALE_HEIGHT)
      : EMPTY_BAR_HEIGHT;
    const fill = isUnfinished || !value ? colors.mist : colors.navy;
    return (
      <Rect
        key={index}
        x={percent((index + (1 - BAR_SHARE) / 2) / points.length)}
        y={yOf(0) - height}
        width={percent(BAR_SHARE / points.length)}
        height={height}
        rx={Math.min(5, height / 2)}
        fill={index === selected ? colors.orange : fill}
      />
    );
  });
}

function Dots({ chart: { points, top }, selected }: MarksProps): ReactNode {
  const dots = points.flatMap(({ value }, index) =>
    value === undefined
      ? []
      : {
          index,
          x: percent((index + 0.5) / points.length),
          y: yOf(value / top),
        },
  );
  return (
    <>
      {dots.map((dot, order) => {
        const next = dots[order + 1] ?? dot;
        return (
          <Line
            key={dot.index}
            x1={dot.x}
            y1={dot.y}
            x2={next.x}
            y2={next.y}
            stroke={colors.navy}
            strokeWidth={2}
          />
        );
      })}
      {dots.map(({ index, x, y }) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === selected ? 7 : 5}
          fill={index === selected ? colors.orange : colors.navy}
          stroke={colors.card}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

function yOf(share: number): number {
  return MARGIN + (1 - share) * SCALE_HEIGHT;
}

function percent(share: number): string {
  return `${share * 100}%`;
}
