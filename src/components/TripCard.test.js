import { render, screen } from '@testing-library/react-native';

import { buildNote, buildTrip } from '../../test/support/jest/records';
import { TripCard } from './TripCard';

function renderCard(tripFields, props) {
  const trip = buildTrip(tripFields);
  render(<TripCard trip={trip} now={Date.now()} onPress={jest.fn()} {...props} />);
}

test('counts down to a departure that is near', () => {
  renderCard({ departsInMinutes: 24 });

  expect(screen.getByText('in 24 min')).toBeOnTheScreen();
});

test('marks an overdue scheduled trip as late', () => {
  renderCard({ departsInMinutes: -10 });

  expect(screen.getByText('Late')).toBeOnTheScreen();
});

test('tells staff that a trip has no captain', () => {
  renderCard({ captain_id: null, captain_name: null }, { isStaff: true });

  expect(screen.getByText('No captain')).toBeOnTheScreen();
});

test('reads the attention reasons and the latest note to staff', () => {
  const attention = ['captain_suspended', 'recent_note', 'unseen_notice', 'scan_conflict'];
  renderCard({ attention, latest_note: buildNote(buildTrip()) }, { isStaff: true });

  expect(screen.getByRole('button')).toHaveAccessibleName(
    /Arjun Das, Scheduled, Captain suspended, Unseen by captain, Scan conflict, 0 of 0 boarded, Delay: Held up/,
  );
});

test('names the company in a list that spans several', () => {
  renderCard({}, { isStaff: true, companyName: 'Eastern Star Travels' });

  expect(screen.getByText('Eastern Star Travels')).toBeOnTheScreen();
});
