import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { useConfirm } from '../../../hooks/useConfirm';
import { spacing } from '../../../styles/tokens';
import { pluralize } from '../../../utils/text';
import { StopImportSheet } from '../imports/StopImportSheet';
import { StopRow } from './StopRow';
import { getStopErrors, matchImportedStops, MAX_STOP_COUNT, validateStops } from './stopRules';
import { StopSheet } from './StopSheet';

// With more stops, the Add stop button under the list is out of sight.
const MAX_STOP_COUNT_ON_SCREEN = 5;

/** The form's `stops` as a recycling list, between the screen's own `header` and `footer`. */
export function StopList({ control, header, footer }) {
  const confirm = useConfirm();
  const { errors } = useFormState({ control, name: 'stops' });
  const {
    fields: stops,
    insert,
    update,
    move,
    remove,
    replace,
  } = useFieldArray({
    control,
    name: 'stops',
    keyName: 'key',
    rules: { validate: validateStops },
  });
  // The length of `stops` as an index stands for a new stop.
  const [editedIndex, setEditedIndex] = useState(null);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const stopErrors = getStopErrors(stops);
  const editedStop = stops[editedIndex];
  const isFull = stops.length >= MAX_STOP_COUNT;
  const openNewStop = () => setEditedIndex(stops.length);

  function getServerError(index) {
    return Object.values(errors.stops?.[index] ?? {})[0]?.message;
  }

  function saveStop(stop, targetIndex) {
    if (editedStop) {
      update(editedIndex, stop);
      if (targetIndex !== editedIndex) move(editedIndex, targetIndex);
    } else {
      insert(targetIndex, stop, { shouldFocus: false });
    }
    setEditedIndex(null);
  }

  function removeStop() {
    remove(editedIndex);
    setEditedIndex(null);
  }

  async function importStops(importedStops) {
    const isAccepted =
      stops.length === 0 ||
      (await confirm({
        title: 'Replace the stops?',
        message: `${pluralize(importedStops.length, 'stop')} from the file will replace the ${stops.length} on this route.`,
        confirmLabel: 'Replace stops',
      }));
    if (isAccepted) replace(matchImportedStops(importedStops, stops));
  }

  return (
    <>
      <PagedList
        list={{ items: stops }}
        keyExtractor={(stop) => stop.key}
        gap={spacing.sm}
        renderItem={({ item, index }) => (
          <StopRow
            stop={item}
            index={index}
            isLast={index === stops.length - 1}
            error={stopErrors[index] ?? getServerError(index)}
            onEdit={setEditedIndex}
            onMove={move}
          />
        )}
        ListHeaderComponent={
          <Stack style={styles.header}>
            {header}
            <Row wrap gap="sm">
              <SectionLabel
                label={stops.length > 0 ? pluralize(stops.length, 'stop') : 'Stops'}
                style={styles.label}
              />
              <Row gap="sm">
                <Button
                  label="Import from file"
                  icon="document-attach-outline"
                  variant="text"
                  onPress={() => setIsImportOpen(true)}
                />
                {stops.length > MAX_STOP_COUNT_ON_SCREEN && (
                  <IconButton
                    variant="tile"
                    icon="add"
                    label="Insert a stop"
                    disabled={isFull}
                    onPress={openNewStop}
                  />
                )}
              </Row>
            </Row>
          </Stack>
        }
        empty={
          <EmptyState
            isCompact
            icon="trail-sign-outline"
            title="Add at least 2 stops, starting where the bus departs."
          />
        }
        ListFooterComponent={
          <Stack style={styles.footer}>
            <Button
              label="Add stop"
              icon="add"
              variant="outline"
              disabled={isFull}
              disabledReason={`A route has at most ${MAX_STOP_COUNT} stops.`}
              onPress={openNewStop}
            />
            {footer}
          </Stack>
        }
      />
      {editedIndex !== null && (
        <StopSheet
          stop={editedStop}
          index={editedIndex}
          positionCount={editedStop ? stops.length : stops.length + 1}
          onSave={saveStop}
          onRemove={removeStop}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
      {isImportOpen && (
        <StopImportSheet onImport={importStops} onDismiss={() => setIsImportOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  label: { flexGrow: 1 },
  footer: { marginTop: spacing.md },
});
