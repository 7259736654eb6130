import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

/**
 * The system's picker, shown while mounted. Props: `value` (Date), `mode` (`date`, `time` or
 * `datetime`), `title`, `minimumDate`, `maximumDate`, `onConfirm(date)` and `onCancel()`.
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
