import type { ReactNode } from 'react';
import type { Assessment } from '../../../domain/coach/assessment/assessment';
import { resultChanges } from '../../../domain/coach/assessment/changes';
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

const VERDICT_TONES = {
  better: 'green',
  same: 'grey',
  worse: 'amber',
} as const;

interface Mark {
  label: string;
  tone: Tone;
}

export function StrongestAndWeakest({ assessment }: ResultProps): ReactNode {
  const weakest = focusAxes(assessment.axisScores);
  const strongest = rankAxes(assessment.axisScores)
    .slice(weakest.length)
    .at(-1);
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
      {weakest.map(axis => (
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
  const changes = resultChanges(previous, assessment, useUnits());
  return (
    changes.length > 0 && (
      <RowGroup title="What changed">
        {changes.map(({ axis, verdict, label }) => (
          <AxisRow
            key={axis}
            assessment={assessment}
            axis={axis}
            label={label}
            tone={VERDICT_TONES[verdict]}
          />
        ))}
      </RowGroup>
    )
  );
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
