import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '../../../domain/assistant/chat';
import { useAccount } from '../../hooks/account/useAccount';
import { useStoredValue } from '../../hooks/app/useStoredValue';
import { reportedKey } from '../../stores/conversations';
import { colors, space, TOUCH_TARGET } from '../../theme';
import { Tappable, Text } from '../ui';
import { Bubble } from './Bubble';

interface Props {
  reply: ChatMessage;
  onReport: () => void;
}

/** The assistant's bubble, with the way to report it. */
export function Reply({ reply, onReport }: Props): ReactNode {
  const [isReported] = useStoredValue(
    useAccount().storage,
    reportedKey(reply.id),
  );

  return (
    <View style={styles.reply}>
      <View style={styles.row}>
        <Bubble message={reply} />
        {!isReported && (
          <Tappable
            aria-label="Report this reply"
            onPress={onReport}
            style={styles.flag}
          >
            <Flag size={16} color={colors.meta} />
          </Tappable>
        )}
      </View>
      {isReported && (
        <Text variant="caption" color="meta">
          You reported this reply.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  flag: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -space.md,
  },
});
