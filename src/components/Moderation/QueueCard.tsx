import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
} from '../../../domain/places/moderation';
import type { QueuedPlace } from '../../api/moderation.api';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { usePlaceActions } from '../../hooks/places/usePlaceActions';
import { PlaceStateCard } from '../Places/PlaceStateCard';
import { Button, Columns, Pill, Text } from '../ui';

export function QueueCard({ place }: { place: QueuedPlace }): ReactNode {
  const actions = usePlaceActions(place);
  const isOffline = !useIsOnline();
  const isReported = place.reportCount > 0;

  const pills = REPORT_REASONS.map(reason => {
    const count = place.reasons.filter(given => given === reason).length;
    const label = `${REPORT_REASON_LABELS[reason]} · ${count}`;
    return (
      count > 0 && <Pill key={reason} icon={Flag} tone="red" label={label} />
    );
  });

  return (
    <PlaceStateCard place={place} pills={pills}>
      {place.description ? (
        <Text color="secondary" numberOfLines={3}>
          {place.description}
        </Text>
      ) : null}
      <Columns>
        <Button
          label={isReported ? 'Dismiss' : 'Restore'}
          variant="outline"
          isDisabled={isOffline}
          onPress={actions.restore}
        />
        {isReported && (
          <Button
            label="Hide"
            isDisabled={isOffline}
            onPress={actions.hideAsModerator}
          />
        )}
      </Columns>
    </PlaceStateCard>
  );
}
