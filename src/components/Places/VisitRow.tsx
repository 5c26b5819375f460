import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';
import type { Day } from '../../../domain/calendar/days';
import { describeVisit } from '../../../domain/places/conditions';
import { useToday } from '../../hooks/app/useToday';
import { useOwnVisit } from '../../hooks/places/useConditions';
import { Row } from '../ui';
import { VisitSheet } from './VisitSheet';

interface Props {
  placeId: string;
  title: string;
  /** When the member was most likely there. */
  day: Day;
}

export function VisitRow({ placeId, title, day }: Props): ReactNode {
  const own = useOwnVisit(placeId);
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const said = own
    ? `You said: ${describeVisit(own, today)}`
    : 'Say how you found it';

  return (
    <>
      <Row
        icon={Footprints}
        title={title}
        detail={own?.refusal ? 'Your answer wasn’t accepted' : said}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VisitSheet
          placeId={placeId}
          day={day}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
