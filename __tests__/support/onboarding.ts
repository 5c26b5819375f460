import { fireEvent, screen } from '@testing-library/react-native';
import { unusedLogin } from '../../dev/seed/member';
import { tap, type } from './app';
import { letSecondsPass, skipExercise } from './coach';

/** From the sign-in screen. */
export async function createAccount(login = unusedLogin()) {
  await tap('I’m new here');
  await type('Email', login.email);
  await type('Password', login.password);
  await tap('Create account');
  return login;
}

export async function fillInProfile() {
  await type('Display name', 'Test member');
  await type('Birth year', '1990');
  await type('Your goal', 'First alpine ridge');
  await tap('Mountaineering');
  await tap('Continue');
}

export async function answerNoToEveryHealthQuestion() {
  for (const no of await screen.findAllByRole('radio', { name: 'No' })) {
    fireEvent.press(no);
  }
}

/** From the sign-in screen to the assessment, which is the third step. */
export async function joinUpToAssessment() {
  const login = await createAccount();
  await fillInProfile();
  await answerNoToEveryHealthQuestion();
  await tap('Continue');
  return login;
}

/** From Welcome to the invitation to join. */
export async function playDiscoverySession(phone) {
  await tap('Try a discovery session');
  await tap('Begin');
  for (const number of [1, 2, 3, 4, 5]) {
    await screen.findByText(`Exercise ${number} of 5`);
    await tap(/^Skip( rest)?$/);
    letSecondsPass(phone, 10);
    await skipExercise();
  }
  await tap('3, Light');
  await tap('Finish');
}
