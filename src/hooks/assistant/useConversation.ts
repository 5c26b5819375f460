import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type MutationState,
  type UseQueryResult,
} from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import type { ChatMessage } from '../../../domain/assistant/chat';
import { refreshUsage } from '../../stores/assistant';
import {
  conversationKey,
  keepMessages,
  newQuestion,
  pullMessages,
  sendQuestion,
  type KeptMessage,
} from '../../stores/conversations';
import { useAccount } from '../account/useAccount';
import { useIsOnline } from '../app/useIsOnline';
import { useServices } from '../app/useServices';
import { useStoredValue } from '../app/useStoredValue';

const ASKING = { mutationKey: ['askAssistant'] };

export interface Conversation {
  /** A new conversation has none until its first question. */
  id?: string;
  messages: KeptMessage[];
  /** The question that is being answered, in this conversation or another. */
  awaitedId?: string;
  open(id: string | undefined): void;
  ask(text: string): void;
  retry(question: ChatMessage): void;
}

export function useConversation(): Conversation {
  const account = useAccount();
  const { vibrate } = useServices();
  const client = useQueryClient();
  const [id, open] = useStoredValue(
    account.storage,
    'assistant/openConversation',
  );
  const [messages = []] = useStoredValue(
    account.storage,
    conversationKey(id ?? ''),
  );
  const { mutate } = useMutation({
    ...ASKING,
    mutationFn: (question: ChatMessage) => sendQuestion(account, question),
    onSuccess(reply) {
      vibrate(reply ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(reply?.text ?? 'No reply');
    },
  });
  // From the cache, so that it is still known after the screen is reopened.
  const [asking] = useMutationState<MutationState<unknown, Error, ChatMessage>>(
    {
      filters: { ...ASKING, status: 'pending' },
    },
  );

  function send(question: ChatMessage): void {
    if (client.isMutating(ASKING) === 0) {
      keepMessages(account, [question]);
      open(question.conversationId);
      mutate(question);
    }
  }

  return {
    id,
    messages,
    awaitedId: asking?.variables?.id,
    open,
    ask: text => send(newQuestion(account, id ?? account.newId(), text)),
    retry: send,
  };
}

/** Fetches the allowance, and what was said on the member's other phones. */
export function useChatRefresh(): UseQueryResult {
  const account = useAccount();
  return useQuery({
    queryKey: ['chatRefresh'],
    queryFn: () =>
      Promise.all([pullMessages(account), refreshUsage(account, 'messages')]),
    enabled: useIsOnline(),
  });
}
