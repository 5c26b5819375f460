import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import type { Plan as OpenPlan } from '../../../domain/coach/plan/plan';
import { NextStepCard } from '../../components/Home/NextStepCard';
import { CoachHistory } from '../../components/Plan/CoachHistory';
import { CycleBasis } from '../../components/Plan/CycleBasis';
import { OpenWeeks } from '../../components/Plan/OpenWeeks';
import { PlanMenu } from '../../components/Plan/PlanMenu';
import { PlanSetup } from '../../components/Plan/PlanSetup';
import { PlanStory } from '../../components/Plan/PlanStory';
import { VolumeBars } from '../../components/Plan/VolumeBars';
import {
  Card,
  EmptyState,
  OfflineBanner,
  Screen,
  ScrollBody,
  Segmented,
  Text,
  TopBar,
} from '../../components/ui';
import { usePullToSync } from '../../hooks/account/usePullToSync';
import { useRecords } from '../../hooks/account/useRecords';
import { useCycleActions } from '../../hooks/plan/useCycleActions';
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
  const actions = useCycleActions();
  const pull = usePullToSync();

  return (
    <>
      <TopBar title="Plan" action={<PlanMenu cycle={plan.cycle} />}>
        <Segmented options={SECTIONS} value={section} onChange={setSection} />
      </TopBar>
      <OfflineBanner />
      {section === 'weeks' && (
        <ScrollBody {...pull}>
          <OpenWeeks plan={plan} />
        </ScrollBody>
      )}
      {section === 'details' && (
        <ScrollBody {...pull}>
          <PlanSetup
            title="Built on"
            cycle={plan.cycle}
            onChooseDays={actions.chooseDays}
            onChooseEquipment={actions.chooseEquipment}
          />
          {plan.road?.prepares && (
            <Card>
              <Text role="heading" variant="title">
                Weekly volume
              </Text>
              <VolumeBars plan={plan} />
            </Card>
          )}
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
  const pull = usePullToSync();

  return (
    <>
      <TopBar title="Plan" />
      <OfflineBanner />
      <ScrollBody {...pull}>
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
        <CycleBasis />
        <CoachHistory />
      </ScrollBody>
    </>
  );
}
