import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { joinDetails, pluralize } from '../../utils/text';

export function BusCard({ bus }) {
  return (
    <Card>
      <Row>
        <IconTile icon="bus" />
        <Stack fill gap={2}>
          <AppText>{bus.plate}</AppText>
          <AppText variant="caption">
            {joinDetails(bus.model, pluralize(bus.seats, 'seat'))}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
