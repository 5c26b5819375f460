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

// The player has its own mute button, so cues ignore the ring switch.
setAudioModeAsync({
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: true,
});

export function playSound(sound: Sound): void {
  // The session stays active, or each beat of the step test would restart it.
  const player =
    players[sound] ??
    createAudioPlayer(FILES[sound], { keepAudioSessionActive: true });
  players[sound] = player;
  player.seekTo(0).then(() => player.play());
}
