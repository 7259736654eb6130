// The user's words, tone and icon for each enum value of the API.

export const TRIP_STATUSES = {
  scheduled: { label: 'Scheduled', tone: 'accent', icon: 'time' },
  departed: { label: 'Departed', tone: 'info', icon: 'navigate' },
  in_progress: { label: 'In progress', tone: 'info', icon: 'bus' },
  arrived: { label: 'Arrived', tone: 'success', icon: 'flag' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close-circle' },
};

export const BOOKING_STATES = {
  unchecked: { label: 'Unchecked', tone: 'neutral' },
  boarded: { label: 'Boarded', tone: 'success', icon: 'checkmark' },
  no_show: { label: 'No-show', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const SCAN_RESULTS = {
  valid: { label: 'Valid', tone: 'success' },
  already_used: { label: 'Already used', tone: 'danger' },
  wrong_trip: { label: 'Wrong trip', tone: 'danger' },
  cancelled: { label: 'Booking cancelled', tone: 'danger' },
  unknown: { label: 'Unknown ticket', tone: 'danger' },
};

export const ROLES = {
  captain: { label: 'Captain', tone: 'accent' },
  operator: { label: 'Operator', tone: 'info' },
  agent: { label: 'Support agent', tone: 'success' },
};

export const ACCOUNT_STATUSES = {
  pending: { label: 'Pending', tone: 'accent' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

export const NOTE_CATEGORIES = {
  delay: { label: 'Delay', tone: 'accent', icon: 'time-outline' },
  incident: { label: 'Incident', tone: 'danger', icon: 'warning-outline' },
  mechanical: { label: 'Mechanical', tone: 'danger', icon: 'construct-outline' },
  passenger: { label: 'Passenger', tone: 'info', icon: 'person-outline' },
  other: { label: 'Other', tone: 'neutral', icon: 'document-text-outline' },
};
