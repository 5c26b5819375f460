import type { Units } from './quantities';

export const GRADE_KINDS = ['route', 'boulder'] as const;
export type GradeKind = (typeof GRADE_KINDS)[number];

export const GRADE_KIND_LABELS: Record<GradeKind, string> = {
  route: 'Route',
  boulder: 'Boulder',
};

export const GRADE_SCALES = ['french', 'american'] as const;
export type GradeScale = (typeof GRADE_SCALES)[number];

/** Until a member chooses a scale, it follows their units. */
export function gradeScaleOf(
  profile: { units: Units; gradeScale?: GradeScale } | undefined,
): GradeScale {
  return (
    profile?.gradeScale ??
    (profile?.units === 'imperial' ? 'american' : 'french')
  );
}

/**
 * Stored as climbers write it in France, whatever scale the member reads: a route
 * with a small letter ("6b+"), and a boulder with a capital or none ("6B+", "5+").
 */
export type Grade = string;

/** Easiest first, each with its American name. */
// prettier-ignore
const LADDERS: Record<GradeKind, [Grade, string][]> = {
  route: [
    ['3c', '5.3'], ['4a', '5.4'], ['4b', '5.5'], ['4c', '5.6'],
    ['5a', '5.7'], ['5b', '5.8'], ['5c', '5.9'],
    ['6a', '5.10a'], ['6a+', '5.10b'], ['6b', '5.10c'], ['6b+', '5.10d'],
    ['6c', '5.11a'], ['6c/+', '5.11b'], ['6c+', '5.11c'], ['7a', '5.11d'],
    ['7a+', '5.12a'], ['7b', '5.12b'], ['7b+', '5.12c'], ['7c', '5.12d'],
    ['7c+', '5.13a'], ['8a', '5.13b'], ['8a+', '5.13c'], ['8b', '5.13d'],
    ['8b+', '5.14a'], ['8c', '5.14b'], ['8c+', '5.14c'], ['9a', '5.14d'],
    ['9a+', '5.15a'], ['9b', '5.15b'], ['9b+', '5.15c'], ['9c', '5.15d'],
  ],
  boulder: [
    ['3', 'VB'], ['4', 'V0'], ['4+', 'V0'], ['5', 'V1'], ['5+', 'V2'],
    ['6A', 'V3'], ['6A+', 'V3'], ['6B', 'V4'], ['6B+', 'V4'], ['6C', 'V5'], ['6C+', 'V5'],
    ['7A', 'V6'], ['7A+', 'V7'], ['7B', 'V8'], ['7B+', 'V8'], ['7C', 'V9'], ['7C+', 'V10'],
    ['8A', 'V11'], ['8A+', 'V12'], ['8B', 'V13'], ['8B+', 'V14'], ['8C', 'V15'], ['8C+', 'V16'],
    ['9A', 'V17'],
  ],
};

/** 5.11b lies between two French grades. It is stored, but is no French step. */
const BETWEEN_FRENCH_GRADES = '6c/+';

export const ALL_GRADES: Grade[] = GRADE_KINDS.flatMap(kind =>
  LADDERS[kind].map(([grade]) => grade),
);

export function kindOfGrade(grade: Grade): GradeKind {
  return /[a-c]/.test(grade) ? 'route' : 'boulder';
}

/** Larger is harder. Only grades of one kind compare. */
export function gradeRank(grade: Grade): number {
  return LADDERS[kindOfGrade(grade)].findIndex(([stored]) => stored === grade);
}

/** "6b+" or "5.10d"; "6B+" or "V4" */
export function formatGrade(grade: Grade, scale: GradeScale): string {
  const american = LADDERS[kindOfGrade(grade)][gradeRank(grade)]?.[1];
  return scale === 'american' && american ? american : grade;
}

/** The grades that a scale tells apart, easiest first. */
export function gradesOf(kind: GradeKind, scale: GradeScale): Grade[] {
  return LADDERS[kind]
    .filter(([grade, american], index, ladder) =>
      scale === 'french'
        ? grade !== BETWEEN_FRENCH_GRADES
        : american !== ladder[index - 1]?.[1],
    )
    .map(([grade]) => grade);
}

/** 6b is one step up from 6a+. Steps may be negative, and stop at the ladder's ends. */
export function stepGrade(grade: Grade, steps: number): Grade {
  const rank = gradeRank(grade);
  const all = gradesOf(kindOfGrade(grade), 'french');
  const ahead =
    steps > 0
      ? all.filter(other => gradeRank(other) > rank)
      : all.filter(other => gradeRank(other) < rank).reverse();
  return ahead.slice(0, Math.abs(steps)).at(-1) ?? grade;
}
