import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { locale } from './locale';

/** Android has no combined dialog. */
const DIALOG_SEQUENCES = { date: ['date'], time: ['time'], datetime: ['date', 'time'] };

export function AndroidDateTimePicker({
  value,
  mode,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const confirmDate = useEffectEvent((date) => onConfirm(date));
  const cancelPicker = useEffectEvent(() => onCancel());
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  // The dialogs open once. Opening one again on a new render would reset the user's selection.
  useEffect(() => {
    let openDialog = null;

    function openDialogs([dialog, ...laterDialogs], options) {
      openDialog = dialog;
      DateTimePickerAndroid.open({
        ...options,
        mode: dialog,
        is24Hour: locale.uses24HourClock(),
        onValueChange: (_event, date) => {
          openDialog = null;
          if (laterDialogs.length > 0) openDialogs(laterDialogs, { value: date });
          else confirmDate(date);
        },
        onDismiss: handleDismiss,
        onError: handleDismiss,
      });
    }

    function handleDismiss() {
      if (!openDialog) return;
      openDialog = null;
      cancelPicker();
    }

    openDialogs(DIALOG_SEQUENCES[mode], getInitialOptions());
    return () => {
      if (openDialog) DateTimePickerAndroid.dismiss(openDialog);
      openDialog = null;
    };
  }, [mode]);

  return null;
}
