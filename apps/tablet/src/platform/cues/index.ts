import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE_HZ, soundOf } from './tones';
import type { Cue, PlayCue } from './types';

const TOUCHES: Record<Cue, () => Promise<void>> = {
  fibre: () => impactAsync(ImpactFeedbackStyle.Heavy),
  half: () => impactAsync(ImpactFeedbackStyle.Medium),
  nextField: () => impactAsync(ImpactFeedbackStyle.Light),
  rejectField: () => notificationAsync(NotificationFeedbackType.Warning),
  undo: () => impactAsync(ImpactFeedbackStyle.Soft),
  stop: () => notificationAsync(NotificationFeedbackType.Success),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
};
const FULL_SCALE = 0x7fff;

const players = new Map<Cue, AudioPlayer>();

/** The player takes only files, so each cue is written to the cache the first time that it is needed. */
async function playerOf(cue: Cue): Promise<AudioPlayer> {
  // An iPad cannot vibrate, so its sound must come through the silent switch.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE_HZ,
    '16',
    Int16Array.from(soundOf(cue), (sample) => sample * FULL_SCALE),
  );
  const file = new File(Paths.cache, 'cues', `${cue}.wav`);
  file.create({ intermediates: true, overwrite: true });
  await file.write(wave.toBuffer());
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  players.set(cue, player);
  return player;
}

async function sound(cue: Cue): Promise<void> {
  const player = players.get(cue) ?? (await playerOf(cue));
  await player.seekTo(0);
  player.play();
}

// A device that cannot sound or cannot vibrate must still count.
export const playCue: PlayCue = (cue) => void Promise.allSettled([sound(cue), TOUCHES[cue]()]);
