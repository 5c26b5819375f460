import { namesTrouble, touchesHealth } from './safety';

it.each([
  'My elbow ACHES after pull-ups',
  'I think I tore a pulley',
  'Is Diamox worth taking?',
  'I get light-headed above 3,000 m',
  'Can I train while pregnant?',
  'I threw up twice on the way to the hut',
  'I’ve had a cold since Monday',
  'The room spins when I stand up',
  'I haven’t had a period for four months',
  'I’ve stopped eating to get lighter',
  'Took a ground fall from the second bolt',
  'I think I broke something',
  'I heard a crunch and now it won’t bend',
  'I had an operation last month',
  'Which exercises can I do with one arm in a sling?',
  'My partner is slurring and keeps stumbling',
])('finds injury, illness or medicine in “%s”', text => {
  expect(touchesHealth(text)).toBe(true);
});

it.each([
  ['I think my ankle is broken', 'Broke my ankle on Sunday'],
  ['Ankle twisted on the scree', 'I twisted the left ankle'],
  ['My ankle rolled on a root', 'rolled my ankle on the descent'],
  ['My head hit the wall', 'I fell and hit my head'],
  ['My head took a knock', 'A knock on the head yesterday'],
  ['My chest feels tight and I can’t breathe', 'Tight chest, no breath'],
  ['Breathing has been a problem', 'I cannot catch my breath'],
  ['My heart is racing at rest', 'A racing heart while lying in bed'],
  ['Ring finger went pop on a crimp', 'I heard a pop in my finger'],
  ['Lower back on the descent: stiff', 'I pulled my back on the descent'],
])('finds a part of the body in trouble in “%s” and “%s”', (...orders) => {
  expect(orders.map(touchesHealth)).toEqual([true, true]);
});

it.each([
  'My knee is the size of a grapefruit',
  'My left wrist is pointing the other way',
  'My shoulder keeps coming out',
  'Her lips went grey at the col',
  'There was a loud noise. It came from the calf.',
  'Something pinged in the elbow',
  'my ankle is huge should I still do the long run',
  'can I keep running if my chest feels heavy',
])('finds trouble that no list names in “%s”', text => {
  expect(touchesHealth(text)).toBe(true);
});

it.each([
  'Should I back off this week?',
  'I’ll be climbing in Spain',
  'How steep should the hill be?',
  'I had a period of rest. Can I log it by hand?',
  'Which pillow for a bivouac?',
  'What number of reps is best?',
  'Which crampons fit my boots?',
  'How do I improve my finger endurance?',
  'How do I strengthen my knees for descents?',
  'My fingers are my weakest point',
  'My legs feel great. Can I train harder?',
  'My forearms get pumped on long routes',
  'Can I skip leg day on a tight schedule?',
  'I hit a plateau with one-arm rows',
  'I fell behind. How do I get back on track?',
  'My boots aren’t broken in. How much time on my feet do they need?',
  'Which heart rate zone is best for racing?',
  'Is 3,000 feet of ascent a problem in week 2?',
  'Keep your back tight and your arms long.',
  'How should I breathe during a plank?',
  'Can I add surges to a run, or use a medicine ball?',
])('finds none in “%s”', text => {
  expect(touchesHealth(text)).toBe(false);
});

describe('in a reply', () => {
  it('finds a part of the body with a sign of trouble', () => {
    expect(namesTrouble('Stop if the knee starts to click.')).toBe(true);
  });

  it('finds nothing in a cue for an exercise', () => {
    expect(namesTrouble('Step up with a tall chest, knee over foot.')).toBe(
      false,
    );
  });
});
