import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floating, radius, space, tones } from '../../theme';
import { Text } from './Text';

/** Shows what `useFeedback` reports. `App` renders it once. */
export function Toasts(): ReactNode {
  return <FlashMessage position="top" MessageComponent={Toast} />;
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFailure = message.type === 'danger';
  const Icon = isFailure ? CircleAlert : CircleCheck;
  const { fill, text } = isFailure ? tones.red : tones.green;

  return (
    <View
      role="status"
      style={[styles.toast, { marginTop: top, backgroundColor: fill }]}
    >
      <Icon size={20} color={text} />
      <Text variant="title" style={[styles.words, { color: text }]}>
        {message.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.gutter,
    padding: 14,
    borderRadius: radius.tile,
  },
  words: { flex: 1 },
});
