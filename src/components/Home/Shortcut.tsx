import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { Card, Tappable, Text } from '../ui';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function Shortcut({ icon: Icon, label, onPress }: Props): ReactNode {
  return (
    <Tappable onPress={onPress} style={styles.target}>
      <Card style={styles.tile}>
        <Icon size={22} color={colors.navy} />
        <Text variant="control" align="center">
          {label}
        </Text>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
