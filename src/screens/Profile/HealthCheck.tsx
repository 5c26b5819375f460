import { yupResolver } from '@hookform/resolvers/yup';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  HEALTH_QUESTIONS,
  healthAnswersSchema,
  healthStatus,
  JOINT_QUESTION,
  RESTING_HR,
  WEIGHT,
  type HealthAnswers,
} from '../../../domain/profile/healthCheck';
import { BodyAreaChips } from '../../components/Profile/BodyAreaChips';
import { HealthQuestion } from '../../components/Profile/HealthQuestion';
import { OnboardingProgress } from '../../components/Profile/OnboardingProgress';
import {
  Button,
  Card,
  FormBody,
  Notice,
  NumberField,
  OfflineBanner,
  ProblemNotice,
  RowGroup,
  Screen,
  Text,
  TopBar,
} from '../../components/ui';
import { useAccount } from '../../hooks/account/useAccount';
import { useRecords } from '../../hooks/account/useRecords';
import { useDiscardGuard } from '../../hooks/app/useDiscardGuard';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useGoEasyChoice } from '../../hooks/profile/useGoEasyChoice';
import { useIsOnboarding } from '../../hooks/profile/useIsOnboarding';
import type { ScreenProps } from '../../routes';
import { offerFirstAssessment } from '../../stores/onboarding';
import { saveHealthCheck, selectLatestHealthCheck } from '../../stores/profile';

export function HealthCheck({
  navigation,
}: ScreenProps<'HealthCheck'>): ReactNode {
  const account = useAccount();
  const last = useRecords(selectLatestHealthCheck);
  const feedback = useFeedback();
  const isOnboarding = useIsOnboarding();
  const { control, handleSubmit, formState } = useForm<HealthAnswers>({
    resolver: yupResolver(healthAnswersSchema),
    defaultValues: {
      answers: HEALTH_QUESTIONS.map(() => undefined),
      restingHr: last?.restingHr,
      weightKg: last?.weightKg,
    },
  });
  const answers = useWatch({ control, name: 'answers' });
  const goEasy = useGoEasyChoice();
  const asksWhere = answers[JOINT_QUESTION] || goEasy.areas.length > 0;
  const markSaved = useDiscardGuard(formState.isDirty);

  function save(values: HealthAnswers): void {
    saveHealthCheck(account, values);
    goEasy.save();
    markSaved();
    feedback.succeeded('Health check saved');
    if (isOnboarding) {
      offerFirstAssessment(account);
      navigation.replace('Assessment');
    } else {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {formState.errors.answers ? (
        <ProblemNotice problem="Answer all seven questions to go on." />
      ) : (
        healthStatus(answers) === 'advisory' && (
          <Notice
            tone="amber"
            icon={Stethoscope}
            message="Please consult a doctor before you train. You can still go on, with a gentler plan."
          />
        )
      )}
      <Button
        label={isOnboarding ? 'Continue' : 'Save answers'}
        onPress={handleSubmit(save)}
      />
    </>
  );

  return (
    <Screen>
      <TopBar title="Health check" exit={isOnboarding ? undefined : 'close'}>
        {isOnboarding && <OnboardingProgress step={2} />}
      </TopBar>
      <OfflineBanner />
      <FormBody footer={footer}>
        <Text color="secondary">
          Seven questions, so that your plan starts on the safe side. No other
          member sees your answers.
        </Text>
        <RowGroup>
          {HEALTH_QUESTIONS.map((question, index) => (
            <HealthQuestion
              key={question}
              control={control}
              index={index}
              question={question}
            >
              {index === JOINT_QUESTION && asksWhere && (
                <>
                  <Text variant="meta" color="meta">
                    Where? Your workouts will go easy on it.
                  </Text>
                  <BodyAreaChips choice={goEasy} />
                </>
              )}
            </HealthQuestion>
          ))}
        </RowGroup>
        <Card>
          <NumberField
            control={control}
            name="restingHr"
            label="Resting heart rate"
            measure={RESTING_HR}
            isOptional
          />
          <NumberField
            control={control}
            name="weightKg"
            label="Weight"
            measure={WEIGHT}
            isOptional
          />
        </Card>
      </FormBody>
    </Screen>
  );
}
