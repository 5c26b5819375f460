import type { ReactNode } from 'react';
import {
  resultsToSave,
  withResult,
  type AssessmentDraft,
} from '../../../domain/coach/assessment/draft';
import {
  BATTERIES,
  TESTS,
} from '../../../domain/coach/assessment/fitnessTests';
import { BatteryChoice } from '../../components/Assessment/BatteryChoice';
import { TestForm } from '../../components/Assessment/TestForm';
import { MuteButton } from '../../components/Player/MuteButton';
import { OnboardingProgress } from '../../components/Profile/OnboardingProgress';
import {
  Button,
  Footer,
  OfflineBanner,
  Screen,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useToday } from '../../hooks/app/useToday';
import { useAssessmentDraft } from '../../hooks/assessment/useAssessmentDraft';
import { useIsOnboarding } from '../../hooks/profile/useIsOnboarding';
import type { ScreenProps } from '../../routes';
import { saveAssessment } from '../../stores/assessments';
import { postponeFirstAssessment } from '../../stores/onboarding';

export function Assessment({
  navigation,
}: ScreenProps<'Assessment'>): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const isOnboarding = useIsOnboarding();
  const today = useToday();
  const [draft, setDraft] = useAssessmentDraft();
  const tests = draft ? BATTERIES[draft.battery].tests : [];
  const test = draft && tests[draft.step];

  function goToStep(current: AssessmentDraft, step: number): void {
    const { id } = current;
    if (step < tests.length) {
      setDraft({ ...current, step, timerStartedAt: undefined });
      return;
    }
    saveAssessment(account, resultsToSave(current), id);
    feedback.succeeded('Assessment saved');
    navigation.replace('AssessmentResult', { assessmentId: id });
    setDraft(undefined);
  }

  function leave(): void {
    postponeFirstAssessment(account);
    navigation.popTo('Tabs');
  }

  return (
    <Screen>
      <TopBar
        title="Assessment"
        exit="close"
        onExit={leave}
        action={test && <MuteButton variant="plain" />}
      >
        {isOnboarding && <OnboardingProgress step={3} />}
      </TopBar>
      <OfflineBanner />
      {test ? (
        <TestForm
          key={test}
          test={TESTS[test]}
          position={`Test ${draft.step + 1} of ${tests.length}`}
          isLast={draft.step + 1 === tests.length}
          result={draft.results[test]}
          timerStartedAt={draft.timerStartedAt}
          onProgress={(result, timerStartedAt) =>
            setDraft({
              ...withResult(draft, test, result, today),
              timerStartedAt,
            })
          }
          onBack={() => goToStep(draft, draft.step - 1)}
          onNext={result =>
            goToStep(withResult(draft, test, result, today), draft.step + 1)
          }
        />
      ) : (
        <BatteryChoice
          onChoose={battery =>
            setDraft({
              id: account.newId(),
              startedOn: today,
              results: {},
              ...draft,
              battery,
              step: 0,
            })
          }
        />
      )}
      {isOnboarding && !test && (
        <Footer>
          <Button variant="outline" label="I’ll test later" onPress={leave} />
        </Footer>
      )}
    </Screen>
  );
}
