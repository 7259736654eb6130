import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { SkeletonList } from '../../../components/SkeletonList';
import { Stack } from '../../../components/Stack';
import { getErrorMessage } from '../../../utils/errorMessages';
import { pluralize } from '../../../utils/text';
import { formatDate, formatTime } from '../../../utils/time';
import { describeOverlaps } from './useOverlapCheck';

function PreviewRow({ item }) {
  return (
    <Stack gap="xs" role="listitem">
      <Row wrap gap="sm" justify="space-between">
        <AppText>{formatDate(item.depart_at)}</AppText>
        <AppText variant="bodySmall" color="textSecondary" isTabular>
          {formatTime(item.depart_at)} – {formatTime(item.arrive_at)}
        </AppText>
      </Row>
      {describeOverlaps(item.overlaps).map((sentence) => (
        <Notice key={sentence} tone="accent" message={sentence} />
      ))}
    </Stack>
  );
}

/** The trips that a repeat would create. `preview` is the result of useRepeatPreview. */
export function RepeatPreview({ preview }) {
  const { items, isLoading, error, reload } = preview;
  if (error?.status === 422) return <Notice tone="danger" message={getErrorMessage(error)} />;
  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (isLoading) return <SkeletonList count={1} />;
  if (items.length === 0) return null;

  return (
    <Card>
      <SectionLabel label="Preview" detail={pluralize(items.length, 'new trip')} />
      <Stack role="list">
        {items.map((item) => (
          <PreviewRow key={item.depart_at} item={item} />
        ))}
      </Stack>
    </Card>
  );
}
