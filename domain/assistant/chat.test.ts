import { proposalState } from './chat';

const PROPOSAL = { id: 'reply', cycleId: 'spring', previousFactor: 1 };

function aCycle(fields = {}) {
  return {
    id: 'spring',
    state: 'active',
    intensityFactor: 1,
    changes: [],
    ...fields,
  };
}

it('keeps a proposal open while its cycle is as it was', () => {
  expect(proposalState(PROPOSAL, [aCycle()], false)).toBe('open');
});

it('shows a proposal as applied, though this phone dismissed it', () => {
  const cycle = aCycle({ changes: [{ id: 'reply' }] });

  expect(proposalState(PROPOSAL, [cycle], true)).toBe('applied');
});

it('does not carry a proposal over to the next cycle', () => {
  const cycles = [aCycle({ state: 'abandoned' }), aCycle({ id: 'summer' })];

  expect(proposalState(PROPOSAL, cycles, false)).toBe('lapsed');
});

it('lets a proposal lapse once the intensity has moved', () => {
  const cycle = aCycle({ intensityFactor: 0.8 });

  expect(proposalState(PROPOSAL, [cycle], false)).toBe('lapsed');
});
