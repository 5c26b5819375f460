import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction, type Action } from '../../hooks/app/useAction';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';
import { Tappable, Text } from '../ui';
import { Photo } from './Photo';

const TILE = 74;

interface PhotoProps {
  id: string;
  number: number;
  onRemove: () => void;
}

export function PhotoTile({ id, number, onRemove }: PhotoProps): ReactNode {
  return (
    <View>
      <Photo
        id={id}
        size="thumb"
        label={`Photo ${number}`}
        style={styles.photo}
      />
      <Tappable
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        style={styles.corner}
      >
        <View style={styles.cross}>
          <X size={14} color={colors.white} />
        </View>
      </Tappable>
    </View>
  );
}

interface SourceProps {
  icon: LucideIcon;
  label: string;
  onPress: Action;
  isDisabled: boolean;
}

export function SourceTile({
  icon: Icon,
  label,
  onPress,
  isDisabled,
}: SourceProps): ReactNode {
  const { run, isRunning } = useAction(onPress);
  return (
    <Tappable
      aria-label={label}
      accessibilityHint="Adds a photo"
      disabled={isDisabled}
      onPress={run}
      style={styles.source}
    >
      {isRunning ? (
        <ActivityIndicator color={colors.navy} />
      ) : (
        <Icon size={20} color={colors.secondary} />
      )}
      <Text variant="label" color="secondary">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  photo: { width: TILE, height: TILE, borderRadius: radius.control },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {
    padding: space.xs,
    backgroundColor: colors.scrim,
    borderRadius: radius.pill,
  },
  source: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.faint,
    borderRadius: radius.control,
  },
});
