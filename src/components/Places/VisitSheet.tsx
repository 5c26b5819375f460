import { useState, type ReactNode } from 'react';
import { addDays, type Day } from '../../../domain/calendar/days';
import {
  ASPECT_LABELS,
  ASPECTS,
  describeAge,
  FINDING_LABELS,
  FINDINGS,
  findingsOf,
  type Visit,
} from '../../../domain/places/conditions';
import { useAccount } from '../../hooks/account/useAccount';
import { useFeedback } from '../../hooks/app/useFeedback';
import { useToday } from '../../hooks/app/useToday';
import { useOwnVisit } from '../../hooks/places/useConditions';
import { useIsSuspended } from '../../hooks/places/useIsSuspended';
import { saveVisit } from '../../stores/community';
import { Button, Chip, ChipGroup, Columns, Field, Sheet, Text } from '../ui';
import { OptionalChoice } from './OptionalChoice';
import { SuspensionNotice } from './SuspensionNotice';

const DAYS_AGO = [0, 1, 3, 7, 14];

interface Props {
  placeId: string;
  day: Day;
  onClose: () => void;
}

/** Each tap is saved as it is made. */
export function VisitSheet({ placeId, day, onClose }: Props): ReactNode {
  const account = useAccount();
  const feedback = useFeedback();
  const isSuspended = useIsSuspended();
  const own = useOwnVisit(placeId);
  // What was found on an earlier visit says nothing of this one.
  const [opened] = useState<Visit>(
    own?.day === day ? own : { id: placeId, placeId, day },
  );
  const [visit, setVisit] = useState(opened);

  function change(next: Visit): void {
    setVisit(next);
    if (findingsOf(visit).length > 0 || findingsOf(next).length > 0) {
      saveVisit(account, next);
    }
  }

  function close(): void {
    onClose();
    if (visit !== opened && findingsOf(visit).length > 0) {
      feedback.succeeded('Saved. Thank you.');
    }
  }

  function withdraw(): void {
    account.records.remove('visits', placeId);
    onClose();
    feedback.succeeded('Your answer is withdrawn');
  }

  return (
    <Sheet
      title="How did you find it?"
      onClose={close}
      footer={
        <Columns>
          {own && (
            <Button label="Withdraw" variant="outline" onPress={withdraw} />
          )}
          <Button label="Done" onPress={close} />
        </Columns>
      }
    >
      {isSuspended ? (
        <SuspensionNotice />
      ) : (
        <VisitFields visit={visit} likelyDay={day} onChange={change} />
      )}
    </Sheet>
  );
}

interface FieldsProps {
  visit: Visit;
  likelyDay: Day;
  onChange: (visit: Visit) => void;
}

function VisitFields({ visit, likelyDay, onChange }: FieldsProps): ReactNode {
  const today = useToday();
  const days = [...DAYS_AGO.map(count => addDays(today, -count)), likelyDay];
  const dayByAge = new Map(days.map(day => [describeAge(day, today), day]));

  return (
    <>
      <Text color="secondary">
        Others see what you found and when, never who you are.
      </Text>
      <Field label="I was there">
        <ChipGroup>
          {[...dayByAge].map(([age, day]) => (
            <Chip
              key={day}
              label={age.charAt(0).toUpperCase() + age.slice(1)}
              isSelected={day === visit.day}
              onPress={() => onChange({ ...visit, day })}
            />
          ))}
        </ChipGroup>
      </Field>
      {ASPECTS.map(aspect => (
        <OptionalChoice
          key={aspect}
          label={ASPECT_LABELS[aspect]}
          choices={[FINDINGS[aspect].good, FINDINGS[aspect].bad]}
          labels={FINDING_LABELS}
          value={visit[aspect]}
          onChange={finding => onChange({ ...visit, [aspect]: finding })}
        />
      ))}
    </>
  );
}
