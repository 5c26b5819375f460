import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks/app/useAction';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: { label: string; onPress: Action };
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  action,
}: Props): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon size={28} color={colors.navy} />
      </View>
      <Text role="heading" variant="header" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {hint}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  disc: {
    marginBottom: space.sm,
    padding: 20,
    backgroundColor: colors.border,
    borderRadius: radius.pill,
  },
  action: { minWidth: 180, marginTop: space.md },
});
