import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import {
  commonestReason,
  countReason,
  isHiddenBy,
  REPORT_REASON_LABELS,
} from '../../../domain/places/moderation';
import { REPORT_REASONS } from '../../../domain/places/place';
import type { QueuedPlace } from '../../../domain/places/queue';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useDecide } from '../../hooks/places/useDecide';
import { PlaceStateCard } from '../Places/PlaceStateCard';
import { Button, Columns, Pill, Sheet, Text } from '../ui';
import { HideForm } from './HideForm';
import { Reporters } from './Reporters';

export function QueueCard({ place }: { place: QueuedPlace }): ReactNode {
  const decide = useDecide(place);
  const isOffline = !useIsOnline();
  const [isHiding, setIsHiding] = useState(false);
  const isReported = place.reports.length > 0;
  const isHeld = isHiddenBy(place, 'takedown');

  const pills = REPORT_REASONS.map(reason => {
    const count = countReason(place.reports, reason);
    const label = REPORT_REASON_LABELS[reason];
    if (count > 0) {
      return (
        <Pill
          key={reason}
          icon={Flag}
          tone="red"
          label={`${label} · ${count}`}
        />
      );
    }
    return reason === place.hiddenFor && <Pill key={reason} label={label} />;
  });

  return (
    <PlaceStateCard place={place} pills={pills}>
      {place.description ? (
        <Text color="secondary" numberOfLines={3}>
          {place.description}
        </Text>
      ) : null}
      {isHeld && (
        <Text variant="meta" color="meta">
          A place with this name or this author was taken down here before.
        </Text>
      )}
      <Reporters
        reporters={place.reports.flatMap(report => report.reporter ?? [])}
      />
      <Columns>
        {isReported ? (
          <Button
            label="Dismiss"
            variant="outline"
            isDisabled={isOffline}
            onPress={() => decide('dismiss')}
          />
        ) : (
          <Button
            label={isHeld ? 'Allow' : 'Restore'}
            variant="outline"
            isDisabled={isOffline}
            onPress={() => decide('restore')}
          />
        )}
        {(isReported || isHeld) && (
          <Button
            label="Hide"
            isDisabled={isOffline}
            onPress={() => setIsHiding(true)}
          />
        )}
      </Columns>
      {isHiding && (
        <Sheet title={`Hide ${place.name}?`} onClose={() => setIsHiding(false)}>
          <HideForm
            place={place}
            suggested={commonestReason(place.reports)}
            onClose={() => setIsHiding(false)}
          />
        </Sheet>
      )}
    </PlaceStateCard>
  );
}
