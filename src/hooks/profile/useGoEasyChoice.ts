import { useState } from 'react';
import {
  BODY_AREAS,
  type BodyArea,
} from '../../../domain/coach/workouts/preferences';
import { selectGoEasyOn } from '../../stores/exercisePreferences';
import { updateProfile } from '../../stores/profile';
import { useAccount } from '../account/useAccount';
import { useRecords } from '../account/useRecords';

export interface GoEasyChoice {
  areas: BodyArea[];
  toggle: (area: BodyArea) => void;
  save: () => void;
}

/** The areas to go easy on: what the member changes here, laid over what is stored. */
export function useGoEasyChoice(): GoEasyChoice {
  const account = useAccount();
  const stored = useRecords(selectGoEasyOn);
  const [changes, setChanges] = useState<Partial<Record<BodyArea, boolean>>>();
  const areas = BODY_AREAS.filter(
    area => changes?.[area] ?? stored.includes(area),
  );

  return {
    areas,
    toggle: area => setChanges({ ...changes, [area]: !areas.includes(area) }),
    save() {
      if (changes) {
        updateProfile(account, { goEasyOn: areas });
      }
    },
  };
}
