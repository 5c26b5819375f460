import { StackActions, useNavigation } from '@react-navigation/native';
import { buildCycle } from '../../stores/cycles';
import { currentPlan } from '../../stores/plan';
import { useAccount } from '../account/useAccount';
import { useFeedback } from '../app/useFeedback';
import { useServices } from '../app/useServices';

/** Builds a cycle and shows it. It asks first if that would end one. */
export function useBuildCycle(): () => Promise<void> {
  const account = useAccount();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const { confirm } = useServices();

  return async () => {
    // A second tap can land while the screen slides away.
    if (!navigation.isFocused()) {
      return;
    }
    const mayBuild =
      !currentPlan(account) ||
      (await confirm({
        title: 'Start a new cycle?',
        message:
          'Your current cycle will be marked abandoned. Its sessions stay in your history.',
        confirmLabel: 'Start a new one',
        cancelLabel: 'Keep my cycle',
        isDestructive: true,
      }));
    if (mayBuild) {
      buildCycle(account);
      feedback.succeeded('Your cycle is ready');
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plan' }));
    }
  };
}
