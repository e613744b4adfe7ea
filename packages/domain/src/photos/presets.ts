import { ruleAnswer } from '../questions/answers';
import type { TestContent } from '../records/content';
import type { Stage } from '../records/kinds';
import type { PhotoPreset } from '../records/types';

type PhotoContent = Pick<TestContent, 'questionSet' | 'photos'>;

/** The presets on offer: all of them, or one stage's with those that belong to no stage. */
export function photoPresets({ questionSet }: PhotoContent, stage?: Stage): PhotoPreset[] {
  return questionSet.photoPresets.filter((preset) => !stage || !preset.stage || preset.stage === stage);
}

export function unusedPresets(content: PhotoContent, stage?: Stage): PhotoPreset[] {
  const used = new Set(content.photos.map((photo) => photo.presetId));
  return photoPresets(content, stage).filter((preset) => !used.has(preset.id));
}

/** The expected photos that have not been taken, of one stage or of all. An omitted air test has nothing to show. */
export function missingPhotos(content: TestContent, stage?: Stage): PhotoPreset[] {
  const omitted = ruleAnswer(content, 'airTestOmitted') === 'yes';
  return unusedPresets(content, stage).filter((preset) => preset.expected && !(omitted && preset.stage === 3));
}
