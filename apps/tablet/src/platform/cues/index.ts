import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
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

export const playCue: PlayCue = (cue) => void TOUCHES[cue]();
