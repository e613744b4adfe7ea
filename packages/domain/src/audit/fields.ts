/** The values of each kind of item, under the names that people know them by. */
import type { TestContent } from '../records/content';
import { PURPOSE_NAMES, SLIDE_KIND_NAMES, UNSAMPLED_NAMES } from '../records/kinds';
import type { Photo, Pump, Slide, Wearer } from '../records/types';
import { formatInstant } from '../time';

export type Fields<T> = Record<string, (item: T, content: TestContent) => string | number | undefined>;

export const PUMP: Fields<Pump> = {
  pump: (pump) => pump.equipmentRef,
  location: (pump) => pump.location,
  start: (pump) => formatInstant(pump.startAt),
  end: (pump) => pump.endAt && formatInstant(pump.endAt),
  'start flow': (pump) => pump.flowStartLpm,
  'end flow': (pump) => pump.flowEndLpm,
  'drift comment': (pump) => pump.driftComment,
  wearer: (pump, { wearers }) => wearers.find(({ id }) => id === pump.wearerId)?.name,
  task: (pump) => pump.task,
};
export const SLIDE: Fields<Slide> = {
  label: (slide) => slide.label,
  kind: (slide) => SLIDE_KIND_NAMES[slide.kind],
  pump: (slide, { pumps }) => pumps.find(({ id }) => id === slide.pumpId)?.equipmentRef,
  fibres: (slide) => slide.fibres,
  fields: (slide) => slide.fields,
  comment: (slide) => slide.comment,
  'void because': (slide) => slide.voidReason,
  replaces: (slide, { slides }) => slides.find(({ id }) => id === slide.replaces)?.label,
  pool: (slide) => slide.pool,
};
export const WEARER: Fields<Wearer> = {
  name: (wearer) => wearer.name,
  employer: (wearer) => wearer.employer,
  tasks: (wearer) => wearer.tasks,
  material: (wearer) => wearer.material,
  controls: (wearer) => wearer.controls,
  respirator: (wearer) => wearer.respirator,
  purpose: (wearer) => PURPOSE_NAMES[wearer.purpose],
  'unsampled time': (wearer) => UNSAMPLED_NAMES[wearer.unsampled],
};
export const PHOTO: Fields<Photo> = { description: (photo) => photo.description, area: (photo) => photo.area };
