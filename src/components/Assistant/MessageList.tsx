import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { replyIdOf } from '../../../domain/assistant/chat';
import type { Conversation } from '../../hooks/assistant/useConversation';
import type { KeptMessage } from '../../stores/conversations';
import { space } from '../../theme';
import { Button, Columns, Notice } from '../ui';
import { Bubble, ThinkingBubble } from './Bubble';
import { ProposalCard } from './ProposalCard';
import { Reply } from './Reply';

interface Props {
  conversation: Conversation;
  canSend: boolean;
  onEdit: (question: KeptMessage) => void;
  onRetry: (question: KeptMessage) => void;
  onReport: (replyId: string) => void;
}

export function MessageList({
  conversation: { messages, awaitedId },
  canSend,
  onEdit,
  onRetry,
  onReport,
}: Props): ReactNode {
  const list = useRef<FlatList<KeptMessage>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [messages.length, awaitedId]);

  function renderMessage({ item }: { item: KeptMessage }): ReactElement {
    const isUnanswered =
      item.role === 'user' &&
      !messages.some(({ id }) => id === replyIdOf(item.id));

    return (
      <View style={styles.message}>
        {item.role === 'user' ? (
          <Bubble message={item} />
        ) : (
          <Reply reply={item} onReport={() => onReport(item.id)} />
        )}
        {item.proposal && <ProposalCard proposal={item.proposal} />}
        {isUnanswered && item.id === awaitedId && <ThinkingBubble />}
        {isUnanswered && item.id !== awaitedId && (
          <Notice
            tone="red"
            icon={CircleAlert}
            message={item.problem ?? 'This message got no reply.'}
          >
            <Columns>
              <Button
                variant="outline"
                label="Edit"
                onPress={() => onEdit(item)}
              />
              <Button
                label="Retry"
                isDisabled={!canSend}
                onPress={() => onRetry(item)}
              />
            </Columns>
          </Notice>
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      // Drawn from the bottom, it stays at the end when the keyboard opens.
      inverted
      data={[...messages].reverse()}
      renderItem={renderMessage}
      keyExtractor={message => message.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // Upside down, so a short conversation sits at the top.
  list: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  message: { gap: 14, paddingBottom: 14 },
});
