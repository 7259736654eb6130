import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';

const ITEMS = [
  {
    kind: 'trip',
    icon: 'calendar-outline',
    title: 'New trip',
    caption: 'Put a bus and a captain on a route',
  },
  {
    kind: 'booking',
    icon: 'ticket-outline',
    title: 'New booking',
    caption: 'Book a seat and share its ticket',
  },
  { kind: 'bus', icon: 'bus-outline', title: 'New bus', caption: 'Plate, model and seats' },
  {
    kind: 'route',
    icon: 'trail-sign-outline',
    title: 'New route',
    caption: 'Type its stops or import them',
  },
  {
    kind: 'company',
    role: 'agent',
    icon: 'business-outline',
    title: 'New company',
    caption: 'With the code that its staff register with',
  },
  {
    kind: 'apiKey',
    role: 'operator',
    icon: 'key-outline',
    title: 'Marketplace keys',
    caption: 'Let a marketplace sell your seats',
  },
];

export function CreateMenu({ role, onSelect, onDismiss }) {
  return (
    <Sheet title="Create" onDismiss={onDismiss}>
      <Stack gap={0}>
        {ITEMS.filter((item) => (item.role ?? role) === role).map(
          ({ kind, icon, title, caption }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              caption={caption}
              onPress={() => onSelect(kind)}
            />
          ),
        )}
      </Stack>
    </Sheet>
  );
}
