import Mountain from 'lucide-react-native/icons/mountain';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { hasPassed } from '../../../domain/coach/objective/goal';
import { useNextCycle } from '../../hooks/plan/useNextCycle';
import { useProfile } from '../../hooks/profile/useProfile';
import { Button, Notice } from '../ui';
import { PlanSetup } from './PlanSetup';

/** What "Build my cycle" will build on. Once the target has passed, it asks for the next goal. */
export function CycleBasis(): ReactNode {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const [cycle, choose] = useNextCycle();
  if (!profile || !cycle) {
    return null;
  }

  return (
    <>
      {hasPassed(profile, cycle.startDate) && (
        <Notice
          tone="blue"
          icon={Flag}
          title="What is your next goal?"
          message={`The date of “${profile.goal}” has passed. Without a new goal, this cycle builds general fitness.`}
        >
          <Button
            variant="outline"
            label="Set my next goal"
            onPress={() => navigate('Objective')}
          />
        </Notice>
      )}
      {cycle.goalSport === 'climbing' && !cycle.equipment.includes('wall') && (
        <Notice
          tone="blue"
          icon={Mountain}
          title="Can you get to a wall or a crag?"
          message="With one, your plan has real climbing sessions at your grades."
        >
          <Button
            variant="outline"
            label="Yes, add a wall"
            onPress={() => choose({ equipment: [...cycle.equipment, 'wall'] })}
          />
        </Notice>
      )}
      <PlanSetup
        title={`Your ${cycle.weeks} weeks will be built on`}
        cycle={cycle}
        onChooseDays={choose}
        onChooseEquipment={equipment => choose({ equipment })}
      />
    </>
  );
}
