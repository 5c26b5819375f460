import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Tappable, Text } from '../ui';
import { Photo } from './Photo';

interface Props {
  ids: string[];
  fit: 'cover' | 'contain';
  first?: number;
  onPress?: (index: number) => void;
}

/** Fills its parent with one photo at a time, swiped sideways. */
export function PhotoPager({ ids, fit, first = 0, onPress }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(1);
  const [page, setPage] = useState(first);

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
    >
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() =>
          scroller.current?.scrollTo({ x: page * width, animated: false })
        }
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {ids.map((id, index) => (
          <Tappable
            key={id}
            role={onPress ? 'button' : 'img'}
            aria-label={`Photo ${index + 1} of ${ids.length}`}
            disabled={!onPress}
            onPress={() => onPress?.(index)}
            style={[styles.page, { width }]}
          >
            <Photo id={id} size="full" fit={fit} style={styles.fill} />
          </Tappable>
        ))}
      </ScrollView>
      {ids.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="label" color="white">
            {page + 1} of {ids.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { height: '100%' },
  counter: {
    position: 'absolute',
    right: space.gutter,
    bottom: radius.sheet + space.md,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    backgroundColor: colors.scrim,
    borderRadius: radius.pill,
  },
});
