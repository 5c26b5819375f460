import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DAILY_LIMITS } from '../../../domain/allowance';
import type { Allowance } from '../../hooks/assistant/useAllowance';
import { colors, space } from '../../theme';
import { IconButton, NavyBackdrop, Text, TopBar } from '../ui';

interface Props {
  allowance?: Allowance;
  onNewConversation: () => void;
  onShowEarlier: () => void;
}

export function AssistantHeader({
  allowance,
  onNewConversation,
  onShowEarlier,
}: Props): ReactNode {
  // A small phone needs the room for the conversation.
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);

  return (
    <View style={styles.header}>
      <NavyBackdrop hasRidge />
      <TopBar
        isOnNavy
        title="Assistant"
        exit="close"
        action={
          <IconButton
            variant="onNavy"
            icon={SquarePen}
            label="New conversation"
            onPress={onNewConversation}
          />
        }
      />
      {!isTyping && (
        <View style={styles.lead}>
          <View style={styles.words}>
            <Text variant="hero" color="white">
              Ask about your training
            </Text>
            <Text color="onNavy">
              {allowance
                ? `${allowance.left} of ${DAILY_LIMITS.messages} messages left today`
                : `${DAILY_LIMITS.messages} messages a day`}
            </Text>
          </View>
          <IconButton
            variant="onNavy"
            icon={MessagesSquare}
            label="Earlier conversations"
            onPress={onShowEarlier}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.navy },
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.gutter,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
});
