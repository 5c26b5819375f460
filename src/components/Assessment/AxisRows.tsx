import type { ReactNode } from 'react';
import {
  scoreChanges,
  type Assessment,
} from '../../../domain/coach/assessment/assessment';
import { describeResult } from '../../../domain/coach/assessment/fitnessTests';
import {
  AXIS_LABELS,
  focusAxes,
  rankAxes,
  TEST_OF_AXIS,
  type Axis,
} from '../../../domain/coach/assessment/scoring';
import { useUnits } from '../../hooks/profile/useUnits';
import type { Tone } from '../../theme';
import { Pill, Row, RowGroup } from '../ui';
import { AXIS_ICONS } from './axisIcons';
import type { ResultProps } from './ScoresCard';

interface Mark {
  label: string;
  tone: Tone;
}

export function StrongestAndWeakest({ assessment }: ResultProps): ReactNode {
  const strongest = rankAxes(assessment.axisScores).at(-1);
  return (
    <RowGroup>
      {strongest && (
        <AxisRow
          assessment={assessment}
          axis={strongest}
          label="Strongest"
          tone="green"
        />
      )}
      {focusAxes(assessment.axisScores).map(axis => (
        <AxisRow
          key={axis}
          assessment={assessment}
          axis={axis}
          label="Focus"
          tone="amber"
        />
      ))}
    </RowGroup>
  );
}

export function WhatChanged({
  assessment,
  previous,
}: Required<ResultProps>): ReactNode {
  const retested = scoreChanges(previous, assessment).filter(({ axis }) =>
    assessment.tested.includes(TEST_OF_AXIS[axis]),
  );
  return (
    <RowGroup title="What changed">
      {retested.map(({ axis, points }) => (
        <AxisRow
          key={axis}
          assessment={assessment}
          axis={axis}
          {...markFor(points)}
        />
      ))}
    </RowGroup>
  );
}

function markFor(points: number): Mark {
  if (points > 0) {
    return { label: `Up ${points}`, tone: 'green' };
  }
  return points < 0
    ? { label: `Down ${-points}`, tone: 'amber' }
    : { label: 'Same', tone: 'grey' };
}

function AxisRow({
  assessment,
  axis,
  ...mark
}: Mark & { assessment: Assessment; axis: Axis }): ReactNode {
  const test = TEST_OF_AXIS[axis];
  return (
    <Row
      icon={AXIS_ICONS[axis]}
      title={AXIS_LABELS[axis]}
      detail={describeResult(test, assessment.results[test] ?? 0, useUnits())}
      trailing={<Pill {...mark} />}
    />
  );
}
