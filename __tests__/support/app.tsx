import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import { coreStandIns } from '../../dev/standIns/core';
import { fileStandIns } from '../../dev/standIns/files';
import { mapStandIns } from '../../dev/standIns/map';
import { phoneStandIns } from '../../dev/standIns/phone';
import { photoStandIns } from '../../dev/standIns/photos';

/** A new phone: stand-ins for the device, and the emulators for Firebase. */
export function aPhone(options?) {
  const questions = [];
  return {
    ...coreStandIns(options),
    ...phoneStandIns(),
    ...mapStandIns(),
    ...photoStandIns(),
    ...fileStandIns(),
    questions,
    confirm: question =>
      new Promise(reply => questions.push({ ...question, reply })),
  };
}

export function openApp(phone = aPhone()) {
  render(<App services={phone} />);
  return phone;
}

/** Kills the app and opens it again on the same phone. */
export function restartApp(phone) {
  screen.unmount();
  openApp(phone);
}

/** Opens the app and signs in from Welcome. */
export async function openAppAs(login, phone = aPhone()) {
  openApp(phone);
  await tap('Sign in / Create account');
  await signIn(login);
  return phone;
}

export async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}

/** Taps the enabled control with this name. Of several, it takes the one in front. */
export async function tap(name) {
  const controls = await screen.findAllByRole(
    /button|tab$|radio$|checkbox|link/,
    {
      name,
      disabled: false,
    },
  );
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the phone's dialog, taps one of its buttons, and gives what it asked. */
export async function answer(phone, label) {
  await waitFor(() => expect(phone.questions).toHaveLength(1));
  const question = phone.questions.pop();
  expect([question.confirmLabel, question.cancelLabel]).toContain(label);
  await act(async () => question.reply(label === question.confirmLabel));
  return question;
}
