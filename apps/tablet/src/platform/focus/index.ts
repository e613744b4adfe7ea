import type { Focus } from './types';

const nothing = (): void => undefined;

export const isByTouch: Focus['isByTouch'] = () => true;
export const focusWithin: Focus['focusWithin'] = nothing;
export const drawAttention: Focus['drawAttention'] = (box, reveal) => void (box.current && reveal(box.current));
export const useEntryFocus: Focus['useEntryFocus'] = nothing;
export const useReturnFocus: Focus['useReturnFocus'] = nothing;
export const useScreenFocus: Focus['useScreenFocus'] = nothing;
export const useScrollerStop: Focus['useScrollerStop'] = nothing;
export const useSelectOnFocus: Focus['useSelectOnFocus'] = (_input, wanted) => ({ selectTextOnFocus: wanted });
export const arrowGroup: Focus['arrowGroup'] = () => ({});
export const arrowMember: Focus['arrowMember'] = () => ({});
