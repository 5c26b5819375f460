import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import type { Plan as OpenPlan } from '../../../domain/coach/plan/plan';
import { NextStepCard } from '../../components/Home/NextStepCard';
import { CoachHistory } from '../../components/Plan/CoachHistory';
import { OpenWeeks } from '../../components/Plan/OpenWeeks';
import { PlanMenu } from '../../components/Plan/PlanMenu';
import { PlanSetup } from '../../components/Plan/PlanSetup';
import { PlanStory } from '../../components/Plan/PlanStory';
import {
  EmptyState,
  OfflineBanner,
  Screen,
  ScrollBody,
  Segmented,
  TopBar,
} from '../../components/ui';
import { useRecords } from '../../hooks/account/useRecords';
import { usePlan } from '../../hooks/plan/usePlan';

const SECTIONS = [
  { value: 'weeks', label: 'Workouts' },
  { value: 'details', label: 'Details' },
];

export function Plan(): ReactNode {
  const plan = usePlan();
  return (
    <Screen>
      {plan ? <CycleDetail key={plan.cycle.id} plan={plan} /> : <NoCycle />}
    </Screen>
  );
}

function CycleDetail({ plan }: { plan: OpenPlan }): ReactNode {
  const [section, setSection] = useState('weeks');

  return (
    <>
      <TopBar
        title="Plan"
        action={<PlanMenu isPaused={plan.cycle.state === 'paused'} />}
      >
        <Segmented options={SECTIONS} value={section} onChange={setSection} />
      </TopBar>
      <OfflineBanner />
      {section === 'weeks' && (
        <ScrollBody>
          <OpenWeeks plan={plan} />
        </ScrollBody>
      )}
      {section === 'details' && (
        <ScrollBody>
          <PlanSetup cycle={plan.cycle} />
          <PlanStory plan={plan} />
          <CoachHistory />
        </ScrollBody>
      )}
    </>
  );
}

function NoCycle(): ReactNode {
  const { navigate } = useNavigation();
  const isAssessed = useRecords(lists => lists.assessments.length > 0);

  return (
    <>
      <TopBar title="Plan" />
      <OfflineBanner />
      <ScrollBody>
        {isAssessed ? (
          <NextStepCard plan={undefined} />
        ) : (
          <EmptyState
            icon={CalendarDays}
            title="No plan yet"
            hint="A few simple tests show where you are. Your cycle is built from them."
            action={{
              label: 'Take the tests',
              onPress: () => navigate('Assessment'),
            }}
          />
        )}
        <CoachHistory />
      </ScrollBody>
    </>
  );
}
