import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Pentagon from 'lucide-react-native/icons/pentagon';
import type { ReactNode } from 'react';
import {
  BATTERIES,
  BATTERY_KEYS,
  type BatteryKey,
} from '../../../domain/coach/assessment/fitnessTests';
import { useHasAdvisory } from '../../hooks/profile/useHasAdvisory';
import {
  Headline,
  Notice,
  RidgeCard,
  Row,
  RowGroup,
  ScrollBody,
  Text,
} from '../ui';
import { EarlyRetestNotice } from './EarlyRetestNotice';

const ICONS: Record<BatteryKey, LucideIcon> = {
  full: Pentagon,
  indoors: House,
  noBar: Footprints,
};

export function BatteryChoice({
  onChoose,
}: {
  onChoose: (battery: BatteryKey) => void;
}): ReactNode {
  return (
    <ScrollBody>
      <RidgeCard>
        <Headline
          overline="30 to 60 minutes"
          title="Find your level"
          detail="Warm up first, and rest between tests. You can stop after any of them and carry on within a week."
        />
      </RidgeCard>
      <EarlyRetestNotice />
      {useHasAdvisory() && (
        <Notice
          tone="amber"
          icon={HeartPulse}
          title="These tests are all-out efforts"
          message="Your health check raised an advisory, so ask a doctor first. Stop at any pain, dizziness or unusual breathlessness."
        />
      )}
      <RowGroup title="Choose your tests">
        {BATTERY_KEYS.map(key => (
          <Row
            key={key}
            icon={ICONS[key]}
            title={BATTERIES[key].name}
            detail={BATTERIES[key].detail}
            onPress={() => onChoose(key)}
          />
        ))}
      </RowGroup>
      <Text variant="meta" color="meta">
        You can leave out any test. It keeps its last result, if it has one.
      </Text>
    </ScrollBody>
  );
}
