import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  G,
  Path,
  Polygon,
  Text as SvgText,
} from 'react-native-svg';
import {
  AXES,
  AXIS_LABELS,
  type Axis,
  type AxisScores,
} from '../../../domain/coach/assessment/scoring';
import { colors, fonts } from '../../theme';

const WIDTH = 324;
const HEIGHT = 250;
const CENTRE = { x: WIDTH / 2, y: 132 };
const RADIUS = 92;
const RINGS = [25, 50, 75, 100];
/** Labels sit where this score would. */
const LABEL_SCORE = 132;

interface Props {
  scores: AxisScores;
  /** Drawn dashed, under the new ones. */
  earlier?: AxisScores;
}

export function RadarChart({ scores, earlier }: Props): ReactNode {
  const summary = AXES.map(
    axis => `${AXIS_LABELS[axis]} ${scores[axis] ?? 'not tested'}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores: ${summary.join(', ')}`}
      style={styles.chart}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" stroke={colors.fieldBorder}>
          {RINGS.map(ring => (
            <Polygon
              key={ring}
              points={AXES.map(axis => pointAt(axis, ring)).join(' ')}
            />
          ))}
          <Path
            d={AXES.map(
              axis => `M${pointAt(axis, 0)}L${pointAt(axis, 100)}`,
            ).join('')}
          />
        </G>
        <Polygon
          points={cornersOf(scores).join(' ')}
          fill={colors.orange}
          fillOpacity={0.2}
          stroke={colors.orange}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {earlier && (
          <Polygon
            points={cornersOf(earlier).join(' ')}
            fill="none"
            stroke={colors.meta}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        )}
        {cornersOf(scores).map(([x, y], index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={colors.white}
            stroke={colors.orange}
            strokeWidth={2}
          />
        ))}
        {AXES.map(axis => (
          <AxisLabel key={axis} axis={axis} score={scores[axis]} />
        ))}
      </Svg>
    </View>
  );
}

function AxisLabel({ axis, score }: { axis: Axis; score?: number }): ReactNode {
  const [x, y] = pointAt(axis, LABEL_SCORE);
  const isTested = score !== undefined;
  return (
    <G>
      <SvgText
        x={x}
        y={y}
        textAnchor="middle"
        fontFamily={fonts.body}
        fontSize={12}
        fill={colors.secondary}
      >
        {axis === 'finger' ? 'Fingers' : AXIS_LABELS[axis]}
      </SvgText>
      <SvgText
        x={x}
        y={y + 17}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={isTested ? 15 : 12}
        fill={isTested ? colors.text : colors.meta}
      >
        {String(score ?? 'Not tested')}
      </SvgText>
    </G>
  );
}

function cornersOf(scores: AxisScores): [number, number][] {
  return AXES.flatMap(axis => {
    const score = scores[axis];
    return score === undefined ? [] : [pointAt(axis, score)];
  });
}

function pointAt(axis: Axis, score: number): [number, number] {
  const angle = (2 * Math.PI * AXES.indexOf(axis)) / AXES.length;
  const distance = (RADIUS * score) / 100;
  return [
    CENTRE.x + distance * Math.sin(angle),
    CENTRE.y - distance * Math.cos(angle),
  ];
}

const styles = StyleSheet.create({
  chart: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
