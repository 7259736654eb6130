import { describeNotification } from './notificationText';

function getLocalTime(day, hour, minute) {
  return new Date(2030, 4, day, hour, minute).toISOString();
}

function describeChanges(...changes) {
  return describeNotification({ kind: 'schedule_change', data: { changes } });
}

test('a schedule change gives the old and the new value of each field', () => {
  const description = describeChanges(
    { field: 'depart_at', from: getLocalTime(17, 21, 0), to: getLocalTime(17, 21, 30) },
    { field: 'bus', from: 'WB 1', to: 'WB 2' },
  );
  expect(description).toMatchObject({
    title: 'Departure moved to 21:30',
    body: 'It was 21:00. Bus changed from WB 1 to WB 2.',
  });
});

test('a move to another day gives both dates', () => {
  const description = describeChanges({
    field: 'depart_at',
    from: getLocalTime(17, 21, 0),
    to: getLocalTime(18, 21, 0),
  });
  expect(description).toMatchObject({
    title: 'Departure moved to Sat 18 May, 21:00',
    body: 'It was Fri 17 May, 21:00.',
  });
});

test('repeated trips are announced by their count', () => {
  const data = { change: 'assigned', depart_at: getLocalTime(17, 8, 0), trip_count: 12 };
  expect(describeNotification({ kind: 'assignment', data }).title).toBe('12 new trips assigned');
});

test('a refused offline boarding names the passenger, the seat and the cause', () => {
  const data = {
    reason: 'boarded_but_rejected',
    server_result: 'cancelled',
    passenger_name: 'Anil Roy',
    seat: 12,
    at: getLocalTime(17, 7, 4),
  };
  expect(describeNotification({ kind: 'conflict', data })).toMatchObject({
    title: 'Check seat 12',
    body: expect.stringMatching(
      /^Anil Roy boarded offline at 07:04, but the booking had been cancelled/,
    ),
  });
});

test.each([
  ['a kind from a newer server', { kind: 'payout', data: {} }],
  ["the device's own conflict", { kind: 'conflict', data: { reason: 'action_rejected' } }],
])('%s keeps its own wording', (_, notification) => {
  const wording = { title: 'Own title', body: 'Own body' };
  expect(describeNotification({ ...notification, ...wording })).toMatchObject(wording);
});
