import { useForm, useWatch } from 'react-hook-form';
import { Platform, useWindowDimensions } from 'react-native';

import { Button } from '../../../components/Button';
import { getNextFieldProps } from '../../../components/CredentialFields';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { requireText } from '../../../utils/formRules';
import { MAX_NAME_LENGTH, requireInteger } from '../editors/formValues';
import { useGuardedDismiss } from '../editors/useGuardedDismiss';
import { describeOffset, MAX_OFFSET_MINUTES, parseCoordinate } from './stopRules';

// The decimal pad of iOS has no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const MIN_COORDINATE_WIDTH = 130;

function CoordinateField({ limit, pairedName, ...fieldProps }) {
  const { fontScale } = useWindowDimensions();

  function validate(text, values) {
    const coordinate = parseCoordinate(text);
    if (coordinate === null) return !values[pairedName].trim() || 'Enter both or neither';
    return Math.abs(coordinate) <= limit || `Enter a number from −${limit} to ${limit}`;
  }

  return (
    <FormTextField
      style={{ flexGrow: 1, flexBasis: MIN_COORDINATE_WIDTH * fontScale }}
      placeholder="Optional"
      keyboardType={SIGNED_DECIMAL_KEYBOARD}
      rules={{ validate, deps: [pairedName] }}
      {...fieldProps}
    />
  );
}

/**
 * Edits `stop`, which is at `index`, or adds one when `stop` is undefined. `onSave(stop, index)`
 * receives the index that the user chose, which is below `positionCount`.
 */
export function StopSheet({ stop, index, positionCount, onSave, onRemove, onDismiss }) {
  const form = useForm({
    defaultValues: {
      name: stop?.name ?? '',
      offset: String(stop?.offset_min ?? (index === 0 ? 0 : '')),
      position: String(index + 1),
      lat: String(stop?.lat ?? ''),
      lon: String(stop?.lon ?? ''),
    },
  });
  const { control, formState, handleSubmit } = form;
  const offsetText = useWatch({ control, name: 'offset' });
  const dismiss = useGuardedDismiss(formState.isDirty, onDismiss);

  const saveStop = handleSubmit(({ name, offset, position, lat, lon }) => {
    const values = {
      id: stop?.id,
      name: name.trim(),
      lat: parseCoordinate(lat),
      lon: parseCoordinate(lon),
      offset_min: Number(offset),
    };
    onSave(values, Number(position) - 1);
  });

  return (
    <Sheet
      title={stop ? `Stop ${index + 1}` : 'New stop'}
      onDismiss={dismiss}
      footer={<Button label={stop ? 'Update stop' : 'Add to route'} onPress={() => saveStop()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Stop name"
        rules={requireText('Enter the stop’s name', MAX_NAME_LENGTH)}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'offset')}
      />
      <FormTextField
        control={control}
        name="offset"
        label="Minutes from departure"
        rules={requireInteger(0, MAX_OFFSET_MINUTES)}
        hint={/^\d+$/.test(offsetText) && describeOffset(Number(offsetText))}
        inputMode="numeric"
      />
      <Row wrap align="flex-start">
        <CoordinateField
          control={control}
          name="lat"
          pairedName="lon"
          label="Latitude"
          limit={90}
        />
        <CoordinateField
          control={control}
          name="lon"
          pairedName="lat"
          label="Longitude"
          limit={180}
        />
      </Row>
      {positionCount > 2 && (
        <FormTextField
          control={control}
          name="position"
          label="Position on the route"
          rules={requireInteger(1, positionCount)}
          inputMode="numeric"
        />
      )}
      {stop && (
        <Button label="Remove stop" icon="trash-outline" variant="dangerText" onPress={onRemove} />
      )}
    </Sheet>
  );
}
