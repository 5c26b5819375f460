import { mergeRevisions } from './merge';
import { changedValues, revise } from './revise';
import { upgradeRevision } from './upgrades';

function created(fields, at = 1, collection = 'sessions') {
  return revise(undefined, { collection, id: 'a', fields }, at);
}

function edited(last, change, at) {
  return revise(last, { ...last, fields: { ...last.fields, ...change } }, at);
}

function ofFormat1(fields, updatedAt, collection = 'sessions') {
  return upgradeRevision({ collection, id: 'a', fields, updatedAt }, 1);
}

const SESSION = created({ notes: '', rpe: 5, photoIds: ['old'] });

describe.each([
  ['first', (one, other) => mergeRevisions(one, other).fields],
  ['second', (one, other) => mergeRevisions(other, one).fields],
])(
  'when the %s phone reaches the server before the other',
  (_which, merged) => {
    it('keeps edits of different fields', () => {
      const noted = edited(SESSION, { notes: 'Windy' }, 10);
      const rated = edited(SESSION, { rpe: 8 }, 20);

      expect(merged(noted, rated)).toMatchObject({ notes: 'Windy', rpe: 8 });
    });

    it('gives a field its latest edit, whichever record was touched last', () => {
      const one = edited(
        edited(SESSION, { notes: 'Early' }, 10),
        { rpe: 8 },
        30,
      );
      const other = edited(SESSION, { notes: 'Late' }, 20);

      expect(merged(one, other).notes).toBe('Late');
    });

    it('keeps the photos that each added', () => {
      const one = edited(SESSION, { photoIds: ['old', 'a'] }, 10);
      const other = edited(SESSION, { photoIds: ['old', 'b'] }, 20);

      expect(merged(one, other).photoIds.sort()).toEqual(['a', 'b', 'old']);
    });

    it('does not bring back a removed photo', () => {
      const one = edited(SESSION, { photoIds: [] }, 10);
      const other = edited(SESSION, { photoIds: ['old', 'b'] }, 20);

      expect(merged(one, other).photoIds).toEqual(['b']);
    });

    it('keeps an edit over a later creation of the same record', () => {
      const noted = edited(SESSION, { notes: 'Windy' }, 10);

      expect(merged(noted, created(SESSION.fields, 20)).notes).toBe('Windy');
    });

    it('orders later edits by their own times, after a creation with the clock ahead', () => {
      const ahead = created(SESSION.fields, 1000);

      expect(
        merged(
          edited(ahead, { notes: 'Late' }, 20),
          edited(ahead, { notes: 'Early' }, 10),
        ).notes,
      ).toBe('Late');
    });

    it('keeps the later visit to a place, although the earlier was edited', () => {
      const monday = edited(
        created({ day: '2027-01-04', water: 'flowing' }, 1, 'visits'),
        { snow: 'snow' },
        2,
      );
      const friday = created({ day: '2027-01-08', water: 'dry' }, 5, 'visits');

      expect(merged(monday, friday)).toEqual(friday.fields);
    });

    it('keeps a note and a photo against a later session of format 1', () => {
      const noted = ofFormat1({ notes: 'Windy', rpe: 5, photoIds: ['a'] }, 10);
      const rated = ofFormat1({ notes: '', rpe: 8, photoIds: [] }, 20);

      expect(merged(noted, rated)).toEqual({
        notes: 'Windy',
        rpe: 8,
        photoIds: ['a'],
      });
    });

    it('keeps a title, which format 1 would have dropped', () => {
      const titled = created({ ...SESSION.fields, title: 'Cirque' }, 10);

      expect(merged(titled, ofFormat1(SESSION.fields, 20)).title).toBe(
        'Cirque',
      );
    });

    it('keeps a consent withdrawn on a phone that had not been updated', () => {
      const agreed = edited(
        created({}, 1, 'profile'),
        { assistantConsentAt: 10 },
        10,
      );

      expect(merged(agreed, ofFormat1({ format: 2 }, 20, 'profile'))).toEqual(
        {},
      );
    });

    it('keeps a goal’s sport among the sports', () => {
      const profile = created(
        { sports: ['hiking', 'climbing'], goalSport: 'hiking' },
        1,
        'profile',
      );
      const one = edited(profile, { goalSport: 'climbing' }, 10);
      const other = edited(profile, { sports: ['hiking'] }, 20);

      expect(merged(one, other)).toEqual({
        sports: ['hiking'],
        goalSport: 'hiking',
      });
    });
  },
);

it('keeps an edit undone, although its upload arrived and the reply was lost', () => {
  const uploaded = edited(SESSION, { rpe: 8 }, 10);
  const undone = edited(uploaded, { rpe: 5 }, 20);

  expect(mergeRevisions(uploaded, undone).fields.rpe).toBe(5);
});

it('stamps an edit later than what it changed, on a clock that runs behind', () => {
  const ahead = edited(SESSION, { rpe: 8 }, 1000);

  expect(edited(ahead, { rpe: 6 }, 10).editedAt.rpe).toBe(1001);
});

it('makes no revision of a write that changes nothing', () => {
  expect(edited(SESSION, { rpe: 5 }, 10)).toBeUndefined();
});

it('counts a value that a form emptied as changed', () => {
  expect(changedValues({ rpe: 5, notes: 'Windy' }, { rpe: 5 })).toStrictEqual({
    notes: undefined,
  });
});
