import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartPage, ChartPoint } from '../../../domain/logbook/charts';
import { formatNumber } from '../../../domain/units/format';
import { space } from '../../theme';
import { IconButton, Text } from '../ui';
import { GRID, Plot, PLOT_HEIGHT, type Shape } from './Plot';
import { Scrubber } from './Scrubber';

/** With more points than this, only every other one has room for a label. */
const MOST_LABELS = 4;
const LABELS_HEIGHT = 18;
/** Room for a caption that wraps, so that the plot stays still under a finger. */
const HEADING_HEIGHT = 48;
/** The plot's size is fixed, so its labels grow less than other text. */
const LARGEST_LABEL_SCALE = 1.15;

interface Props {
  /** Said before each value by a screen reader: "Weekly time". */
  name: string;
  /** After each caption: "Run". */
  note?: string;
  shape: Shape;
  chart: ChartPage;
  page: number;
  onTurn: (page: number) => void;
}

export function Chart({
  name,
  note,
  shape,
  chart,
  page,
  onTurn,
}: Props): ReactNode {
  const { points, top, scaleUnit = '', hasEarlier } = chart;
  const [tapped, setTapped] = useState<number>();
  const selected = tapped ?? latestWithValue(points);
  const { reading, caption } = points[selected] ?? {};

  function turnTo(next: number): void {
    setTapped(undefined);
    onTurn(next);
  }

  return (
    <View>
      <View style={styles.heading}>
        <View accessible aria-live="polite" style={styles.reading}>
          <Text variant="hero">{reading}</Text>
          <Text variant="meta" color="meta">
            {note ? `${caption} · ${note}` : caption}
          </Text>
        </View>
        {(hasEarlier || page > 0) && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Earlier"
              isRepeatable
              isDisabled={!hasEarlier}
              onPress={() => turnTo(page + 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Later"
              isRepeatable
              isDisabled={page === 0}
              onPress={() => turnTo(page - 1)}
            />
          </>
        )}
      </View>
      <View style={styles.body}>
        <View
          accessible
          role="img"
          aria-label={summarize(name, points)}
          style={styles.scale}
        >
          {GRID.map(share => (
            <Label
              key={share}
              text={
                share ? `${formatNumber(top * share)} ${scaleUnit}`.trim() : '0'
              }
            />
          ))}
        </View>
        <View style={styles.fill}>
          <Plot shape={shape} chart={chart} selected={selected} />
          <View aria-hidden style={styles.columns}>
            {points.map((point, index) => (
              <View key={index} style={styles.column}>
                {hasLabel(index, points.length) && (
                  <View style={styles.date}>
                    <Label text={point.label} />
                  </View>
                )}
              </View>
            ))}
          </View>
          <Scrubber
            label={name}
            readings={points.map(point => `${point.caption}: ${point.reading}`)}
            selected={selected}
            onSelect={setTapped}
          />
        </View>
      </View>
    </View>
  );
}

function Label({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color="meta"
      maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
    >
      {text}
    </Text>
  );
}

/** Counted from the right, so that the latest point always has its date. */
function hasLabel(index: number, count: number): boolean {
  return count <= MOST_LABELS || (count - index) % 2 === 1;
}

function latestWithValue(points: ChartPoint[]): number {
  const latest = points.map(point => Boolean(point.value)).lastIndexOf(true);
  return latest === -1 ? points.length - 1 : latest;
}

function summarize(name: string, points: ChartPoint[]): string {
  const readings = points.map(point => point.reading).join(', ');
  return `${name} from ${points[0]?.label}: ${readings}`;
}

const styles = StyleSheet.create({
  heading: {
    minHeight: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
  },
  reading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  fill: { flex: 1 },
  body: {
    height: PLOT_HEIGHT + LABELS_HEIGHT,
    flexDirection: 'row',
    gap: space.sm,
  },
  scale: {
    minWidth: 36,
    height: PLOT_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  date: { width: 56, alignItems: 'center' },
});
