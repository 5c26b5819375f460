import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { replyIdOf } from '../../../domain/assistant/chat';
import type { Conversation } from '../../hooks/useConversation';
import type { KeptMessage } from '../../stores/conversations';
import { space } from '../../theme';
import { Button, Columns, Notice } from '../ui';
import { Bubble, ThinkingBubble } from './Bubble';
import { ProposalCard } from './ProposalCard';

/** Stays at the end when the keyboard opens or a card grows. */
const FOLLOW_END = {
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface Props {
  conversation: Conversation;
  canSend: boolean;
  onEdit: (question: KeptMessage) => void;
}

export function MessageList({
  conversation: { messages, awaitedId, retry },
  canSend,
  onEdit,
}: Props): ReactNode {
  const list = useRef<FlashListRef<KeptMessage>>(null);

  useEffect(() => {
    list.current?.scrollToEnd({ animated: false });
  }, [messages.length, awaitedId]);

  function renderMessage({ item }: { item: KeptMessage }): ReactElement {
    const isUnanswered =
      item.role === 'user' &&
      !messages.some(({ id }) => id === replyIdOf(item.id));

    return (
      <View style={styles.message}>
        <Bubble message={item} />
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
                onPress={() => retry(item)}
              />
            </Columns>
          </Notice>
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={message => message.id}
      getItemType={message => message.role}
      maintainVisibleContentPosition={FOLLOW_END}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingTop: space.gutter },
  message: { gap: 14, paddingBottom: 14 },
});
