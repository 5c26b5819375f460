import { useState, type ReactNode } from 'react';
import type { Outcome } from '../../../domain/coach/player/outcome';
import { sumBy } from '../../../domain/lists';
import { effortWord } from '../../../domain/logbook/effort';
import { formatCount, formatMinutes } from '../../../domain/units/format';
import {
  Button,
  Card,
  EffortScale,
  Footer,
  Headline,
  RidgeCard,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  TopBar,
} from '../ui';

const LANDMARKS = [
  { rpe: 2, feeling: 'You could do it all again straight away.' },
  { rpe: 5, feeling: 'You worked, with plenty left.' },
  { rpe: 7, feeling: 'The last sets took focus. This is the aim.' },
  { rpe: 9, feeling: 'You barely finished.' },
];

interface Props {
  outcome: Outcome;
  onRate: (rpe: number) => void;
}

export function EffortRating({ outcome, onRate }: Props): ReactNode {
  const [rpe, setRpe] = useState<number>();
  const figures = [
    formatMinutes(outcome.durationMin),
    formatCount(outcome.exercises.length, 'exercise'),
    formatCount(
      sumBy(outcome.exercises, ({ sets }) => sets),
      'set',
    ),
  ];

  return (
    <Screen>
      <TopBar title="Your effort" exit="close" />
      <ScrollBody>
        <RidgeCard>
          <Headline
            overline="Well done"
            title="How hard was that?"
            detail={figures.join(' · ')}
          />
        </RidgeCard>
        <Card>
          <EffortScale value={rpe} onChange={setRpe} />
        </Card>
        <RowGroup>
          {LANDMARKS.map(landmark => (
            <Row
              key={landmark.rpe}
              title={`${effortWord(landmark.rpe)} (${landmark.rpe})`}
              detail={landmark.feeling}
            />
          ))}
        </RowGroup>
      </ScrollBody>
      <Footer>
        <Button
          label="Finish"
          isDisabled={!rpe}
          onPress={() => rpe && onRate(rpe)}
        />
      </Footer>
    </Screen>
  );
}
