import { gradeScaleOf, type GradeScale } from '../../../domain/units/grades';
import { selectProfile } from '../../stores/profile';
import { useRecords } from '../account/useRecords';

export function useGradeScale(): GradeScale {
  return useRecords(lists => gradeScaleOf(selectProfile(lists)));
}
