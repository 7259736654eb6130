import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';

export function StaffLinksCard({ isCancelled, onOpen }) {
  return (
    <Card>
      <Stack gap={0}>
        <ListRow
          icon="repeat-outline"
          title="Repeat trip"
          caption="Run it again on chosen weekdays"
          disabled={isCancelled}
          onPress={() => onOpen('RepeatTrip')}
        />
        <ListRow
          icon="list-outline"
          title="Scan history"
          caption="Who scanned what, and when"
          onPress={() => onOpen('ScanHistory')}
        />
      </Stack>
    </Card>
  );
}
