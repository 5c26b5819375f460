import { useId, useRef, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../theme';
import { isSecondOfDoubleTap } from './doubleTap';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** For a stepper, where every one of several quick taps counts. */
  isRepeatable?: boolean;
}

const RIPPLE = { color: colors.ripple, foreground: true };

/** Anything that can be tapped. It ripples on Android, and dims elsewhere. */
export function Tappable({
  style,
  isRepeatable,
  onPress,
  ...props
}: Props): ReactNode {
  const id = useId();
  const isIgnored = useRef(false);

  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      style={({ pressed }) => [styles.shape, style, pressed && styles.pressed]}
      onPressIn={({ nativeEvent }) => {
        isIgnored.current = isSecondOfDoubleTap(
          nativeEvent,
          isRepeatable ? id : undefined,
        );
      }}
      onPress={event => {
        if (!isIgnored.current) {
          onPress?.(event);
        }
        isIgnored.current = false;
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The ripple keeps to rounded corners only if it is clipped.
  shape: Platform.OS === 'android' ? { overflow: 'hidden' } : {},
  pressed: Platform.OS === 'android' ? {} : { opacity: 0.65 },
});
