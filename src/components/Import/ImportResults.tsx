import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { PROBLEMS } from '../../../domain/activities/problems';
import { sortBy } from '../../../domain/lists';
import { formatCount } from '../../../domain/units/format';
import type { ImportReport } from '../../stores/imports/importFiles';
import { Headline, RidgeCard, Row, ScrollBody } from '../ui';
import { ActivityRow } from './ActivityRow';
import { LongGroup } from './LongGroup';
import { OverlapOffer } from './OverlapOffer';

interface Props {
  report: ImportReport;
  wasStopped: boolean;
}

export function ImportResults({ report, wasStopped }: Props): ReactNode {
  const { added, known, overlaps, skipped } = report;

  return (
    <ScrollBody>
      <RidgeCard>
        <Headline
          overline={wasStopped ? 'Import stopped' : 'Import finished'}
          title={
            added.length > 0
              ? `${formatCount(added.length, 'session')} added`
              : 'No new sessions'
          }
          detail={nextStep(report, wasStopped)}
        />
      </RidgeCard>
      <LongGroup
        title="The same outing?"
        items={overlaps}
        renderRow={(overlap, index) => (
          <OverlapOffer key={index} overlap={overlap} />
        )}
      />
      {Object.entries({ Added: added, 'Already there': known }).map(
        ([title, activities]) => (
          <LongGroup
            key={title}
            title={title}
            items={sortBy(activities, activity => -activity.startedAt)}
            renderRow={(activity, index) => (
              <ActivityRow key={index} activity={activity} />
            )}
          />
        ),
      )}
      <LongGroup
        title="Skipped"
        // Thousands of files of sleep and steps must not bury a damaged one.
        items={sortBy(skipped, ({ problem }) =>
          Number(problem === PROBLEMS.empty),
        )}
        renderRow={({ name, problem }, index) => (
          <Row key={index} icon={FileX} title={name} detail={problem} />
        )}
      />
    </ScrollBody>
  );
}

function nextStep(
  { added, overlaps }: ImportReport,
  wasStopped: boolean,
): string {
  if (wasStopped) {
    return 'Import the same files again to add the rest.';
  }
  if (overlaps.length > 0) {
    return `Your logbook may already hold ${formatCount(overlaps.length, 'outing')} below. Choose what to do.`;
  }
  return added.length > 0
    ? 'A session shows “Not rated” until you give it an effort.'
    : 'Your logbook is as it was.';
}
