import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ChatMessage } from '../../../domain/assistant/chat';
import { AssistantHeader } from '../../components/Assistant/AssistantHeader';
import { Composer } from '../../components/Assistant/Composer';
import { ConsentSheet } from '../../components/Assistant/ConsentSheet';
import { ConversationsSheet } from '../../components/Assistant/ConversationsSheet';
import { LimitNotice } from '../../components/Assistant/LimitNotice';
import { MessageList } from '../../components/Assistant/MessageList';
import { ReportReplySheet } from '../../components/Assistant/ReportReplySheet';
import { Suggestions } from '../../components/Assistant/Suggestions';
import { ChatSkeleton } from '../../components/skeletons/ChatSkeleton';
import { ErrorState, Footer, OfflineBanner } from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useAllowance } from '../../hooks/assistant/useAllowance';
import { useAssistantConsent } from '../../hooks/assistant/useAssistantConsent';
import {
  useChatRefresh,
  useConversation,
} from '../../hooks/assistant/useConversation';
import { useMessageDraft } from '../../hooks/assistant/useMessageDraft';
import { withdrawQuestion } from '../../stores/conversations';
import { colors } from '../../theme';

export function Assistant(): ReactNode {
  const account = useAccount();
  const conversation = useConversation();
  const { isLoading, error, refetch } = useChatRefresh();
  const allowance = useAllowance('messages');
  const consent = useAssistantConsent();
  const draft = useMessageDraft();
  const isOnline = useIsOnline();
  const { bottom } = useSafeAreaInsets();
  const [isChoosing, setIsChoosing] = useState(false);
  const [reportedId, setReportedId] = useState<string>();

  const hasMessagesLeft = allowance !== undefined && allowance.left > 0;
  const canSend = isOnline && hasMessagesLeft && !conversation.awaitedId;

  function askSuggested(text: string): void {
    consent.withConsent(() => conversation.ask(text));
  }

  function sendDraft(text: string): void {
    consent.withConsent(() => {
      conversation.ask(text);
      draft.setState('');
    });
  }

  function retry(question: ChatMessage): void {
    consent.withConsent(() => conversation.retry(question));
  }

  function edit(question: ChatMessage): void {
    draft.setState(typed => `${question.text}\n${typed}`.trim());
    withdrawQuestion(account, question);
  }

  function renderBody(): ReactNode {
    if (conversation.messages.length > 0) {
      return (
        <MessageList
          key={conversation.id}
          conversation={conversation}
          canSend={canSend}
          onEdit={edit}
          onRetry={retry}
          onReport={setReportedId}
        />
      );
    }
    if (!allowance && isLoading) {
      return <ChatSkeleton />;
    }
    if (!allowance && error) {
      return (
        <ErrorState
          title="The assistant didn’t load"
          error={error}
          onRetry={refetch}
        />
      );
    }
    return <Suggestions onAsk={canSend ? askSuggested : undefined} />;
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      <AssistantHeader
        allowance={allowance}
        onNewConversation={() => conversation.open(undefined)}
        onShowEarlier={() => setIsChoosing(true)}
      />
      <OfflineBanner meaning="The assistant needs a connection." />
      {renderBody()}
      <Footer>
        <LimitNotice allowance={allowance} />
        <Composer draft={draft} canSend={canSend} onSend={sendDraft} />
      </Footer>
      {consent.answer && <ConsentSheet onAnswer={consent.answer} />}
      {reportedId !== undefined && (
        <ReportReplySheet
          replyId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
      {isChoosing && (
        <ConversationsSheet
          onOpen={conversation.open}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
});
