import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../../theme';

interface Props {
  icon: LucideIcon;
  color?: string;
}

export function IconTile({
  icon: Icon,
  color = colors.navy,
}: Props): ReactNode {
  return (
    <View style={styles.tile}>
      <Icon size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
    borderRadius: radius.tile,
  },
});
