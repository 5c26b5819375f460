import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import type { Sound } from '../services/phone';

const FILES: Record<Sound, number> = {
  tick: require('../assets/sounds/tick.wav'),
  go: require('../assets/sounds/go.wav'),
  done: require('../assets/sounds/done.wav'),
};
const players: Partial<Record<Sound, AudioPlayer>> = {};
let modeSet: Promise<void> | undefined;

export function playSound(sound: Sound): void {
  // Not at launch: on Android this turns the speakerphone on, even in a call.
  modeSet ??= setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    // The player has its own mute button, so cues ignore the ring switch.
    playsInSilentMode: true,
  });
  // The session stays active, or each beat of the step test would restart it.
  const player =
    players[sound] ??
    createAudioPlayer(FILES[sound], { keepAudioSessionActive: true });
  players[sound] = player;
  modeSet.then(() => player.seekTo(0)).then(() => player.play());
}
