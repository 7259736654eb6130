import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Stack } from '../../../components/Stack';

const STEPS = [
  { kind: 'bus', flag: 'has_buses', title: 'Add a bus', caption: 'Its plate, model and seats' },
  { kind: 'route', flag: 'has_routes', title: 'Add a route', caption: 'Its stops and their times' },
  {
    kind: 'trip',
    flag: 'has_trips',
    title: 'Schedule a trip',
    caption: 'A bus, a route and a captain',
  },
];

/** Leads a company without trips from bus to route to trip. */
export function SetupGuide({ dashboard, onCreate }) {
  const nextStep = STEPS.find((step) => !dashboard[step.flag]);

  return (
    <Card isHighlighted>
      <Stack gap="xs">
        <AppText role="heading" variant="heading">
          Get your first trip going
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          Three steps, and you can sell seats.
        </AppText>
      </Stack>
      <Stack gap={0}>
        {STEPS.map((step, index) => {
          const isDone = dashboard[step.flag];
          const tile = isDone
            ? { icon: 'checkmark', tone: 'success' }
            : { text: index + 1, tone: step === nextStep ? 'accent' : 'neutral' };
          return (
            <ListRow
              key={step.kind}
              leading={<IconTile {...tile} size={44} />}
              title={step.title}
              caption={step.caption}
              trailing={isDone ? <Pill label="Done" tone="success" /> : null}
            />
          );
        })}
      </Stack>
      <Button label={nextStep.title} onPress={() => onCreate(nextStep.kind)} />
    </Card>
  );
}
