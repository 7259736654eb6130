import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PickerRow } from '../../../components/PickerRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { Row } from '../../../components/Row';
import { findStop, getStopTime } from '../../../utils/stops';
import { formatDateTime } from '../../../utils/time';

const PICKER_PADDING = 62;
const CHARACTER_WIDTH = 8;

function StopPicker({ label, trip, stops, controller, onSelect }) {
  const { field, fieldState } = controller;
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const name = findStop(trip, field.value)?.name ?? '';
  // The pickers share a line while both names fit on it.
  const flexBasis =
    PICKER_PADDING + CHARACTER_WIDTH * fontScale * Math.max(name.length, label.length);

  return (
    <>
      <PickerRow
        label={label}
        value={name}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        style={[styles.picker, { flexBasis }]}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          value={field.value}
          options={stops.map((stop) => ({
            value: stop.id,
            label: stop.name,
            caption: formatDateTime(getStopTime(trip, stop)),
          }))}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Offers only stops in a valid order, and moves the alighting stop when boarding passes it. */
export function StopPickers({ control, trip }) {
  const { stops } = trip;
  const findStopIndex = (stopId) => stops.findIndex((stop) => stop.id === stopId);
  const rules = { validate: (stopId) => findStopIndex(stopId) >= 0 || 'Choose a stop' };
  const boarding = useController({ control, name: 'board_stop_id', rules });
  const alighting = useController({ control, name: 'alight_stop_id', rules });

  function selectBoardingStop(stopId) {
    boarding.field.onChange(stopId);
    if (findStopIndex(alighting.field.value) <= findStopIndex(stopId)) {
      alighting.field.onChange(stops.at(-1).id);
    }
  }

  return (
    <Row wrap gap="sm" align="flex-start">
      <StopPicker
        label="Boards at"
        trip={trip}
        stops={stops.slice(0, -1)}
        controller={boarding}
        onSelect={selectBoardingStop}
      />
      <StopPicker
        label="Gets off at"
        trip={trip}
        stops={stops.slice(Math.max(findStopIndex(boarding.field.value), 0) + 1)}
        controller={alighting}
        onSelect={(stopId) => alighting.field.onChange(stopId)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1 },
});
