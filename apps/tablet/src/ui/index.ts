// Exports are named, because a module behind `export *` is run at start-up whether or not it is used.
export { Avatar } from './avatar';
export { type ButtonProps, Button, IconButton } from './button';
export { Calendar } from './calendar';
export { type ChipProps, Chip, OUTCOME_LOOKS, OutcomeChip, StatusChip } from './chip';
export { type Option, type ChoiceProps, optionsOf, Segmented, Choice, MultiChoice } from './choice';
export { dayTyped, DateField, DaySheet } from './date-field';
export { Emblem } from './emblem';
export { type FieldFrameProps, FieldFrame } from './field-frame';
export { Figure, Progress } from './figure';
export { FormSheet } from './form-sheet';
export { Group, Divider, Row, Detail } from './group';
export { type IconName, Icon } from './icon';
export { Layer } from './layer';
export { Column, Inline, Columns } from './layout';
export { Notice } from './notice';
export { SavedField } from './saved-field';
export { RevealContext } from './reveal';
export { type ScreenProps, BarEdge, goBack, Screen } from './screen';
export { Select, OptionSheet } from './select';
export { type SheetProps, Sheet, LeaveSheet } from './sheet';
export { Empty, Loading, ErrorState, Loaded } from './states';
export { Switch } from './switch';
export { type TableColumn, Table } from './table';
export { Text } from './text';
export { NumberField, SearchField, TextField, type TextFieldProps } from './text-field';
export {
  type Colors,
  type ColorName,
  PALETTES,
  TONES,
  type Tone,
  TYPE,
  RADIUS,
  SIZE,
  FLOATING_SHADOW,
  useColors,
  makeStyles,
  useLayout,
} from './theme';
export { TimeField } from './time-field';
export { Toaster } from './toaster';
export { dismissToast, messageOf, saveFailure, showFailure, showToast } from './toasts';
export { Touchable } from './touchable';
export { useAction } from './use-action';
export { useClosing } from './use-closing';
export { type Form, useForm } from './use-form';
export { useLeaveGuard } from './use-leave-guard';
export { useMoveOn } from './use-move-on';
