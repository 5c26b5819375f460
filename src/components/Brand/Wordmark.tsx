import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, fonts } from '../../theme';
import { Text } from '../ui';

/** The logo and the name, for a navy ground. */
export function Wordmark(): ReactNode {
  return (
    <View style={styles.mark}>
      <Svg width={36} height={30} viewBox="0 0 36 30">
        <Path
          d="M3 26 13 8l7 12 4-5 9 11"
          fill="none"
          stroke={colors.white}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={26.5} cy={6} r={3.8} fill={colors.orange} />
      </Svg>
      <Text variant="header" color="white" style={styles.name}>
        Ridgeward
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { fontFamily: fonts.semiBold, fontSize: 21 },
});
