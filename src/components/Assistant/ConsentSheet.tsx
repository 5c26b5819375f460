import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Columns, Row, Sheet, Text } from '../ui';

interface Props {
  onAnswer: (hasAgreed: boolean) => void;
}

export function ConsentSheet({ onAnswer }: Props): ReactNode {
  const footer = (
    <Columns>
      <Button
        variant="outline"
        label="Not now"
        onPress={() => onAnswer(false)}
      />
      <Button label="I agree" onPress={() => onAnswer(true)} />
    </Columns>
  );

  return (
    <Sheet
      title="Share your training data?"
      onClose={() => onAnswer(false)}
      footer={footer}
    >
      <Text color="secondary">
        Replies and summaries are written by a language model that another
        company runs. They can be wrong.
      </Text>
      <View>
        <Row
          icon={Send}
          title="Sent to that provider"
          detail="Your messages. Your age, sports, goal and objective. Your latest assessment, your cycle, your longest recent outing and your totals. Your last 10 sessions, with their notes and place names. Whether your health check is clear."
        />
        <Row
          icon={Lock}
          title="Never sent"
          detail="Your name, email, position, tracks, photos, health answers, sore areas, weight and resting heart rate."
        />
      </View>
      <Text variant="meta" color="meta">
        You can withdraw this at any time in Settings.
      </Text>
    </Sheet>
  );
}
