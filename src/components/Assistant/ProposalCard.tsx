import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  intensityEditOf,
  proposalState,
  type ChatProposal,
} from '../../../domain/assistant/chat';
import { effectOfIntensity } from '../../../domain/coach/plan/effect';
import { formatPercent } from '../../../domain/units/format';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useStoredValue } from '../../hooks/app/useStoredValue';
import { usePlan } from '../../hooks/plan/usePlan';
import { applyProposal } from '../../stores/cycles';
import { colors, radius, space } from '../../theme';
import { Button, Card, Columns, Pill, Text } from '../ui';

const OUTCOMES = {
  applied: { label: 'Applied', tone: 'green' },
  dismissed: { label: 'Dismissed', tone: 'grey' },
  lapsed: { label: 'Your plan has since changed', tone: 'grey' },
} as const;

export function ProposalCard({
  proposal,
}: {
  proposal: ChatProposal;
}): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const plan = usePlan();
  const [isDismissed = false, setIsDismissed] = useStoredValue(
    account.storage,
    `assistant/dismissed/${proposal.id}`,
  );
  const state = useRecords(lists =>
    proposalState(proposal, {
      cycle: lists.cycles.find(({ id }) => id === proposal.cycleId),
      intensityEdit: intensityEditOf(
        account.records.revisionOf('cycles', proposal.cycleId),
      ),
      isDismissed,
    }),
  );
  const from = formatPercent(proposal.previousFactor);
  const to = formatPercent(proposal.intensityFactor);

  function apply(): void {
    applyProposal(account, proposal);
    feedback.succeeded(`Intensity is now ${to}`);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="meta">
        Suggested intensity
      </Text>
      <View style={styles.row}>
        <View accessible aria-label={`${from} to ${to}`} style={styles.row}>
          <Text variant="hero" color="meta">
            {from}
          </Text>
          <ArrowRight size={18} color={colors.meta} />
          <Text variant="hero">{to}</Text>
        </View>
        {state !== 'open' && <Pill {...OUTCOMES[state]} />}
      </View>
      <Text color="secondary">{proposal.note}</Text>
      {state === 'open' && (
        <>
          {plan?.next && (
            <View style={styles.effect}>
              <Text variant="control">Coming up</Text>
              <Text variant="meta" color="secondary">
                {effectOfIntensity(plan, proposal.intensityFactor)}
              </Text>
            </View>
          )}
          <Columns>
            <Button
              variant="outline"
              label="Dismiss"
              onPress={() => setIsDismissed(true)}
            />
            <Button label="Apply" onPress={apply} />
          </Columns>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', gap: space.sm },
  effect: {
    padding: space.md,
    backgroundColor: colors.page,
    borderRadius: radius.control,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
