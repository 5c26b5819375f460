import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { dayOf } from '../../../domain/calendar/days';
import { formatDayWithYear } from '../../../domain/calendar/format';
import { useAccount } from '../../hooks/account/useAccount';
import { listConversations } from '../../stores/conversations';
import { Button, EmptyState, Row, Sheet } from '../ui';

const SHOWN_AT_ONCE = 20;
const MAX_TITLE_LENGTH = 56;

interface Props {
  onOpen: (conversationId: string) => void;
  onClose: () => void;
}

export function ConversationsSheet({ onOpen, onClose }: Props): ReactNode {
  const conversations = listConversations(useAccount());
  const [count, setCount] = useState(SHOWN_AT_ONCE);

  return (
    <Sheet title="Earlier conversations" onClose={onClose}>
      <View>
        {conversations.slice(0, count).map(conversation => (
          <Row
            key={conversation.id}
            icon={MessageSquare}
            title={shortened(conversation.firstQuestion)}
            detail={formatDayWithYear(dayOf(conversation.lastMessageAt))}
            onPress={() => {
              onOpen(conversation.id);
              onClose();
            }}
          />
        ))}
      </View>
      {conversations.length > count && (
        <Button
          variant="outline"
          label="Show more"
          onPress={() => setCount(count + SHOWN_AT_ONCE)}
        />
      )}
      {conversations.length === 0 && (
        <EmptyState
          icon={MessageSquare}
          title="No conversations yet"
          hint="Each one is kept here, and can be read offline."
          action={{ label: 'Ask a question', onPress: onClose }}
        />
      )}
    </Sheet>
  );
}

function shortened(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const start = characters.slice(0, MAX_TITLE_LENGTH).join('');
  return characters.length > MAX_TITLE_LENGTH ? `${start.trim()}…` : start;
}
