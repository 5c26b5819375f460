import { screen } from '@testing-library/react-native';
import { tap, type } from './app';

const RESULT_FIELDS = [
  'Pull-ups',
  'Hang time',
  'Plank time',
  'Distance',
  'Recovery heart rate',
];

export async function takeAllTests(
  results = ['10', '60', '120', '2,400', '140'],
) {
  await tap(/^Full/);
  for (const [index, label] of RESULT_FIELDS.entries()) {
    await type(label, results[index]);
    await tap(/Next test|See my result/);
  }
}

export async function skipExercise() {
  await tap('Swap or skip this exercise');
  await tap('Skip this exercise');
}

export async function skipToExercise(name) {
  await screen.findByText(/^Exercise \d+ of/);
  while (!screen.queryByRole('heading', { name })) {
    await skipExercise();
  }
}

export function letSecondsPass(phone, seconds) {
  phone.setClock(phone.now() + seconds * 1000);
}

/** From a workout's overview: a minute of it, then the rating. */
export async function playAndRate(phone, rpe) {
  await tap('Begin');
  await tap('Skip');
  letSecondsPass(phone, 60);
  await stopAndRate(rpe);
}

export async function stopAndRate(rpe) {
  await tap('Close');
  await tap(/Save what I did/);
  await tap(new RegExp(`^${rpe}, `));
  await tap('Finish');
}
