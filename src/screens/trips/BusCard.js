import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { summarizeBus } from '../operations/recordSummaries';

export function BusCard({ bus }) {
  const { label, caption } = summarizeBus(bus);
  return (
    <Card>
      <Row>
        <IconTile icon="bus" />
        <Stack fill gap={2}>
          <AppText>{label}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </Stack>
      </Row>
    </Card>
  );
}
