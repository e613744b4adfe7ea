import type { RefObject } from 'react';
import type { TextInputProps, ViewInstance, ViewProps } from 'react-native';

/** A `View`, `ScrollView` or `TextInput`. */
type Box = RefObject<unknown>;

/** Where the keyboard's focus goes. A browser leaves this to the app; iOS and Android see to it themselves. */
export interface Focus {
  /** The last thing that the user did was by touch, so focusing a text field would raise a keyboard over the screen. */
  isByTouch(): boolean;
  /** Focuses the first field in the box, or else its first button. */
  focusWithin(box: Box): void;
  /** The same, with the whole box brought into view, for the sake of an error at its foot. A browser needs no `reveal`. */
  drawAttention(box: RefObject<ViewInstance | null>, reveal: (view: ViewInstance) => void): void;
  /** Starts a keyboard in the box's first field, if it has one. With `orButton`, a button will do. */
  useEntryFocus(box: Box, options?: { orButton?: boolean }): void;
  /** When the component goes and takes the focus with it, gives that back to whatever had it before. */
  useReturnFocus(): void;
  /** A screen that appears with the focus nowhere puts it where it last was there, or else on its title. */
  useScreenFocus(screen: Box): void;
  /** Makes a scroll view a stop for Tab only while it holds no other, so that it can always be scrolled by keys. */
  useScrollerStop(scroller: Box, present?: boolean): void;
  /** Props by which a text input selects its text as it takes the focus, so that typing replaces it. */
  useSelectOnFocus(input: Box, wanted: boolean | undefined): Pick<TextInputProps, 'selectTextOnFocus'>;
  /** Props for a group that is one stop for Tab, with the arrow keys moving inside it. */
  arrowGroup(perRow?: number): object;
  /** Props for each member of such a group. `isStop` is true of the one that Tab lands on. */
  arrowMember(isStop: boolean): Pick<ViewProps, 'tabIndex'>;
}
