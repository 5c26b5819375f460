import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Droplets from 'lucide-react-native/icons/droplets';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import Signpost from 'lucide-react-native/icons/signpost';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Tent from 'lucide-react-native/icons/tent';
import type { ReactNode } from 'react';
import {
  ASPECT_LABELS,
  describeCondition,
  FINDING_LABELS,
  FINDINGS,
  type Aspect,
} from '../../../domain/places/conditions';
import { describeGrades } from '../../../domain/places/describeFacts';
import {
  RULE_LABELS,
  SHELTER_LABELS,
  WATER_LABELS,
} from '../../../domain/places/facts';
import type { Place } from '../../../domain/places/place';
import { isCrag } from '../../../domain/places/tags';
import { GRADE_KIND_LABELS, kindOfGrade } from '../../../domain/units/grades';
import { useOptionalAccount } from '../../hooks/account/useAccount';
import { useToday } from '../../hooks/app/useToday';
import { useGradeScale } from '../../hooks/logbook/useGradeScale';
import { useConditions } from '../../hooks/places/useConditions';
import { VisitRow } from '../Places/VisitRow';
import { Pill, Row, RowGroup } from '../ui';

/** What the author says of a place, with how members found it lately. */
export function FactRows({ place }: { place: Place }): ReactNode {
  const { rule, water, shelter, easiestGrade } = place.facts ?? {};
  const isMember = useOptionalAccount() !== undefined;
  const conditions = useConditions(place);
  const today = useToday();
  const grades = describeGrades(place.facts, useGradeScale());
  const isBivouac = place.kind === 'bivouac';

  function found(aspect: Aspect): { detail?: string; trailing?: ReactNode } {
    const condition = conditions[aspect];
    if (!condition) {
      return {};
    }
    const tone =
      condition.finding === FINDINGS[aspect].good ? 'green' : 'amber';
    return {
      detail: describeCondition(condition, today),
      trailing: <Pill tone={tone} label={FINDING_LABELS[condition.finding]} />,
    };
  }

  if (
    !isMember &&
    !isBivouac &&
    !isCrag(place) &&
    Object.keys(conditions).length === 0
  ) {
    return null;
  }
  return (
    <RowGroup>
      {isBivouac && (
        <Row
          icon={Moon}
          title={rule ? RULE_LABELS[rule] : 'Rule unknown'}
          detail={
            rule
              ? 'Says the author. Check local rules.'
              : 'Check local rules before you stay.'
          }
          isDestructive={rule === 'notAllowed'}
        />
      )}
      {isBivouac && (
        <Row
          icon={Droplets}
          title={water ? WATER_LABELS[water] : 'Water unknown'}
          {...found('water')}
        />
      )}
      {isBivouac && (
        <Row
          icon={shelter === 'pitch' ? Tent : House}
          title={shelter ? SHELTER_LABELS[shelter] : 'Shelter unknown'}
        />
      )}
      {isCrag(place) && (
        <Row
          icon={ChartNoAxesColumnIncreasing}
          title={grades ?? 'Grades unknown'}
          detail={
            easiestGrade &&
            `${GRADE_KIND_LABELS[kindOfGrade(easiestGrade)]} grades`
          }
        />
      )}
      {!isBivouac && conditions.water && (
        <Row icon={Droplets} title={ASPECT_LABELS.water} {...found('water')} />
      )}
      {conditions.snow && (
        <Row icon={Snowflake} title={ASPECT_LABELS.snow} {...found('snow')} />
      )}
      {conditions.access && (
        <Row
          icon={Signpost}
          title={ASPECT_LABELS.access}
          {...found('access')}
        />
      )}
      {isMember && (
        <VisitRow placeId={place.id} title="Been here lately?" day={today} />
      )}
    </RowGroup>
  );
}
