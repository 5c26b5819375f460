import { revise } from '../records/revise';
import { intensityEditOf, proposalState } from './chat';

const PROPOSAL = { id: 'reply', cycleId: 'spring', previousFactor: 1 };
const BUILT = { state: 'active', intensityFactor: 1, changes: [] };

/** The cycle after these edits, made on a clock that stands still. */
function after(...edits) {
  const revision = [BUILT, ...edits].reduce((last, edit) => {
    const fields = { ...last?.fields, ...edit };
    return revise(last, { collection: 'cycles', id: 'spring', fields }, 1);
  }, undefined);
  return { cycle: revision.fields, intensityEdit: intensityEditOf(revision) };
}

it('keeps a proposal open while the intensity is left alone', () => {
  expect(proposalState(PROPOSAL, after({ equipment: ['bar'] }))).toBe('open');
});

it('keeps a proposal open that was made after the last change', () => {
  const setting = after({ intensityFactor: 0.9 });
  const proposal = { previousFactor: 0.9, previousEdit: setting.intensityEdit };

  expect(proposalState(proposal, setting)).toBe('open');
});

it('shows a proposal as applied, though this phone dismissed it', () => {
  const setting = {
    ...after({ changes: [{ id: 'reply' }] }),
    isDismissed: true,
  };

  expect(proposalState(PROPOSAL, setting)).toBe('applied');
});

it('lets a proposal lapse when its cycle ends', () => {
  expect(proposalState(PROPOSAL, after({ state: 'abandoned' }))).toBe('lapsed');
});

it('lets a proposal lapse once the intensity has moved', () => {
  expect(proposalState(PROPOSAL, after({ intensityFactor: 0.8 }))).toBe(
    'lapsed',
  );
});

it('keeps a proposal lapsed when the intensity returns to its old value', () => {
  const setting = after({ intensityFactor: 0.9 }, { intensityFactor: 1 });

  expect(proposalState(PROPOSAL, setting)).toBe('lapsed');
});
