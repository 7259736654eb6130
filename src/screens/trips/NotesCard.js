import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { NOTE_CATEGORIES } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { formatTimeOrDateTime } from '../../utils/time';

export function NotesCard({ notes, now }) {
  if (notes.length === 0) {
    return (
      <Card>
        <EmptyState isCompact icon="document-text-outline" title="No notes on this trip" />
      </Card>
    );
  }

  const newestFirst = [...notes].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  return (
    <Card title="Notes">
      {newestFirst.map((note) => (
        <NoteRow key={note.id} note={note} now={now} />
      ))}
    </Card>
  );
}

function NoteRow({ note, now }) {
  const { label, icon, tone } = NOTE_CATEGORIES[note.category];
  return (
    <Row align="flex-start">
      <IconTile icon={icon} tone={tone} size={40} />
      <Stack fill gap={2}>
        <AppText variant="bodySmall">{note.text}</AppText>
        <AppText variant="caption">
          {joinDetails(
            label,
            note.author_name,
            formatTimeOrDateTime(note.at, now),
            note.sync_state === 'pending' && 'Waiting to upload',
          )}
        </AppText>
      </Stack>
    </Row>
  );
}
