import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { useHasLargeText } from '../../../components/useHasLargeText';
import { spacing } from '../../../styles/tokens';
import { joinDetails, joinList, pluralize } from '../../../utils/text';
import { getRowErrorMessage } from './importMessages';

function StopRow({ stop, position, errors, showsRowNumber }) {
  const hasLargeText = useHasLargeText();
  const hasErrors = errors.length > 0;
  const offset = (
    <AppText variant="bodySmall" color={hasErrors ? 'danger' : 'accent'} isTabular>
      {stop.offset_min === null ? '–' : `${stop.offset_min} min`}
    </AppText>
  );
  return (
    <Row accessible>
      <IconTile text={String(position)} tone={hasErrors ? 'danger' : 'neutral'} size={40} />
      <Stack fill gap={2}>
        <AppText color={stop.name ? 'textPrimary' : 'textMuted'}>
          {stop.name || 'Unnamed stop'}
        </AppText>
        {hasLargeText && offset}
        {stop.lat !== null && (
          <AppText variant="caption" isTabular>
            {`${stop.lat.toFixed(5)}, ${stop.lon.toFixed(5)}`}
          </AppText>
        )}
        {errors.map((error) => (
          <AppText key={error.code} variant="caption" color="danger">
            {joinDetails(showsRowNumber && `Row ${error.row}`, getRowErrorMessage(error))}
          </AppText>
        ))}
      </Stack>
      {!hasLargeText && offset}
    </Row>
  );
}

export function StopPreview({ preview }) {
  const { stops, errors } = preview;
  if (stops.length === 0) return null;

  const stopErrors = stops.map((stop) => errors.filter((error) => error.row === stop.row));
  const faultyPositions = stopErrors.flatMap((list, index) => (list.length ? [index + 1] : []));

  return (
    <>
      {faultyPositions.length > 0 && (
        <Notice
          tone="accent"
          title={`Check ${faultyPositions.length === 1 ? 'stop' : 'stops'} ${joinList(faultyPositions)}`}
          message="You can import now and correct the details in the route editor."
        />
      )}
      {preview.time_format === null && (
        <Notice
          title="No times found"
          message="Choose a time column, or add each stop’s minutes in the route editor."
        />
      )}
      <SectionLabel label="Preview" detail={pluralize(stops.length, 'stop')} style={styles.label} />
      <Card>
        {stops.map((stop, index) => (
          <StopRow
            key={stop.row}
            stop={stop}
            position={index + 1}
            errors={stopErrors[index]}
            showsRowNumber={preview.format !== 'gtfs'}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
