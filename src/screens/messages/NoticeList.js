import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { describeNotification } from '../../utils/notificationText';
import { formatTimeOrDateTime, getDayOffset } from '../../utils/time';

const COLLAPSED_NOTICE_COUNT = 3;

/** For staff: what was sent to a trip's captain, or to one captain, and whether it was seen. */
export function NoticeList({ tripId, captainId }) {
  const { items, loadMore } = usePagedList('listNotices', { tripId, captainId });
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_NOTICE_COUNT);
  const now = useNow();

  function showEarlierNotices() {
    setVisibleCount(items.length);
    loadMore();
  }

  if (items.length === 0) return null;
  return (
    <Card title="Sent to the captain">
      {items.slice(0, visibleCount).map((notice) => (
        <NoticeRow key={notice.id} notice={notice} now={now} />
      ))}
      {items.length > visibleCount && (
        <Button variant="text" label="Show earlier" onPress={showEarlierNotices} />
      )}
    </Card>
  );
}

function describeReceipt({ read_at }, now) {
  if (!read_at) return { icon: 'ellipse-outline', color: 'accent', text: 'Not seen yet' };
  const preposition = getDayOffset(read_at, now) === 0 ? 'at' : 'on';
  const text = `Seen ${preposition} ${formatTimeOrDateTime(read_at, now)}`;
  return { icon: 'checkmark-done', color: 'success', text };
}

function NoticeRow({ notice, now }) {
  const { title, body } = describeNotification(notice);
  const receipt = describeReceipt(notice, now);
  return (
    <Stack gap="xs">
      <AppText variant="bodySmall">{notice.kind === 'instruction' ? body : title}</AppText>
      <Row gap={6}>
        <Icon name={receipt.icon} size={16} color={receipt.color} />
        <Stack fill>
          <AppText variant="caption">
            {receipt.text} · {notice.recipient_name}
          </AppText>
        </Stack>
      </Row>
    </Stack>
  );
}
