import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sessionTime } from '../../../domain/logbook/localTime';
import { sessionTitle } from '../../../domain/logbook/session';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import {
  addActivities,
  completeSession,
  type Overlap,
} from '../../stores/imports/importFiles';
import { space } from '../../theme';
import { Button, Columns, Pill, Text } from '../ui';
import { ActivityRow } from './ActivityRow';

/** Asks whether a file is the same outing as a session that was typed or played. */
export function OverlapOffer({ overlap }: { overlap: Overlap }): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const { activity, session } = overlap;
  const [outcome, setOutcome] = useState<'Completed' | 'Added'>();

  function finish(done: 'Completed' | 'Added'): void {
    setOutcome(done);
    feedback.succeeded(`Session ${done.toLowerCase()}`);
  }

  if (outcome) {
    return (
      <ActivityRow
        activity={activity}
        trailing={<Pill tone="green" label={outcome} />}
      />
    );
  }
  return (
    <View style={styles.offer}>
      <ActivityRow activity={activity} />
      <Text color="secondary" style={styles.question}>
        You have “{sessionTitle(session)}” at {sessionTime(session)}. The file
        can add its track and any missing figures. What you entered stays.
      </Text>
      <Columns>
        <Button
          variant="outline"
          label="Keep both"
          onPress={() => {
            addActivities(account, [activity]);
            finish('Added');
          }}
        />
        <Button
          label="Complete it"
          onPress={() =>
            finish(completeSession(account, overlap) ? 'Completed' : 'Added')
          }
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { paddingBottom: space.md },
  question: { marginBottom: space.md },
});
