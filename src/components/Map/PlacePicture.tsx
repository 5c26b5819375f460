import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { PlaceSummary } from '../../../domain/map/summary';
import { artColors, colors, placeColors } from '../../theme';
import { Photo } from '../Photos/Photo';
import { GradientRect } from '../ui';

interface Props {
  place: PlaceSummary;
  style: StyleProp<ViewStyle>;
}

const SKYLINES = {
  spot: 'M0 128 52 92l30 20 84-78 54 66 26-18 74 54v64H0z',
  session: 'M0 112q50-50 110-16t110 16 100 6v82H0z',
  bivouac: 'M0 112 78 62l52 52 40-24 62 38 50-32 38 28v76H0z',
};

/** A place's first photo or, without one, a dusk in the colour of its kind. */
export function PlacePicture({ place, style }: Props): ReactNode {
  const [photoId] = place.photoIds;
  if (photoId) {
    return <Photo id={photoId} size="thumb" style={style} />;
  }

  return (
    <View aria-hidden style={[styles.scene, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <GradientRect
          width={320}
          height={200}
          stops={[
            { offset: 0, stopColor: colors.navyLight },
            { offset: 0.5, stopColor: placeColors[place.kind] },
            { offset: 0.75, stopColor: colors.orangeOnNavy },
          ]}
        />
        <Circle cx={240} cy={96} r={22} fill={colors.orange} />
        <Path d={SKYLINES[place.kind]} fill={artColors.farRidge} />
        <Path
          d="m0 158 66-34 52 26 66-30 62 36 74-24v68H0z"
          fill={artColors.nearRidge}
        />
        <Path d="m0 172 90 12 70-24 80 22 80-14v32H0z" fill={colors.navy} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
});
