import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ChatMessage } from '../../../domain/assistant/chat';
import { colors, radius, space, tones } from '../../theme';
import { Text } from '../ui';

export function Bubble({ message }: { message: ChatMessage }): ReactNode {
  const { text, safetyNote } = message;
  const isQuestion = message.role === 'user';

  return (
    <View style={[styles.bubble, isQuestion ? styles.question : styles.reply]}>
      <Text
        selectable
        aria-label={`${isQuestion ? 'You' : 'Assistant'}: ${text}`}
        variant="lead"
        color={isQuestion ? 'white' : 'text'}
      >
        {text}
      </Text>
      {safetyNote ? (
        <View style={styles.row}>
          <ShieldAlert size={16} color={tones.amber.text} style={styles.icon} />
          <Text variant="meta" style={styles.note}>
            {safetyNote}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

export function ThinkingBubble(): ReactNode {
  return (
    <View aria-live="polite" style={[styles.bubble, styles.reply, styles.row]}>
      <ActivityIndicator color={colors.secondary} />
      <Text variant="lead" color="secondary">
        Thinking…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '88%',
    gap: space.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  question: {
    alignSelf: 'flex-end',
    backgroundColor: colors.navy,
    borderBottomRightRadius: space.xs,
  },
  reply: {
    alignSelf: 'flex-start',
    backgroundColor: colors.fill,
    borderBottomLeftRadius: space.xs,
  },
  row: { flexDirection: 'row', gap: space.sm },
  icon: { flexShrink: 0, marginTop: 1 },
  note: { flexShrink: 1, color: tones.amber.text },
});
