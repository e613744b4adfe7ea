import type { ViewProps } from 'react-native';

/** What makes a group of radios one stop for Tab, with the arrow keys moving inside it. */
export interface RadioKeys {
  group: object;
  /** `isStop` is true of the one that Tab lands on. */
  radio(isStop: boolean): Pick<ViewProps, 'tabIndex'>;
}
