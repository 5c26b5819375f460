import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Place } from '../../../domain/places/place';
import { asSharedText, asWaypointFile } from '../../../domain/places/sharing';
import { useServices } from '../../hooks/app/useServices';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useUnits } from '../../hooks/profile/useUnits';
import { IconButton, Row, Sheet } from '../ui';

export function ShareButton({ place }: { place: Place }): ReactNode {
  const { shareText, shareFile } = useServices();
  const units = useUnits();
  const scale = useGradeScale();
  const [isOpen, setIsOpen] = useState(false);

  // Only once sharing is over: iOS shows its share sheet on ours, and would close both.
  function close(): void {
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={Share}
        label="Share"
        variant="floating"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Share this place" onClose={close}>
          <View>
            <Row
              icon={MessageSquareText}
              title="As text"
              detail="Its name, facts and coordinates"
              onPress={() =>
                shareText(asSharedText(place, units, scale)).finally(close)
              }
            />
            <Row
              icon={MapPin}
              title="As a GPX waypoint"
              detail="For a watch or another map"
              onPress={() =>
                shareFile(asWaypointFile(place, units, scale)).finally(close)
              }
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
