import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  /** What a screen reader says for each point, from left to right. */
  readings: string[];
  selected: number;
  onSelect: (index: number) => void;
}

/**
 * A bar is narrower than a thumb, so the whole plot is one control: a tap picks
 * the point under it, and a slide moves along the points.
 */
export function Scrubber({
  label,
  readings,
  selected,
  onSelect,
}: Props): ReactNode {
  const width = useRef(1);
  const leftEdge = useRef(0);

  function select(index: number): void {
    onSelect(Math.min(Math.max(index, 0), readings.length - 1));
  }

  // Once a touch moves, Android gives `locationX` within whatever is under it.
  function follow({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    const share = (pageX - leftEdge.current) / width.current;
    select(Math.floor(share * readings.length));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={readings[selected]}
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        select(selected + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        leftEdge.current = nativeEvent.pageX - nativeEvent.locationX;
      }}
      onResponderMove={follow}
      onResponderRelease={follow}
      style={StyleSheet.absoluteFill}
    />
  );
}
