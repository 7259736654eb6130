export const TAG_TYPES = [
  'Accounts',
  'ApiKeys',
  'Bookings',
  'Buses',
  'Companies',
  'Conversations',
  'Dashboard',
  'Messages',
  'MyTrips',
  'Notices',
  'Notifications',
  'Routes',
  'Trip',
  'Trips',
];

export const getTripTag = (tripId) => ({ type: 'Trip', id: tripId });
export const getMessagesTag = (conversationId) => ({ type: 'Messages', id: conversationId });

/** The queries that span trips, so that a change to any trip affects them. */
export const TRIP_LIST_TAGS = ['Trips', 'Dashboard', 'Bookings'];

const ALL_TRIP_TAGS = [...TRIP_LIST_TAGS, 'Trip', 'Notices'];

const QUERY_TAGS = {
  getAccount: () => ['Accounts'],
  getBooking: () => ['Bookings'],
  getBus: () => ['Buses'],
  getConversation: () => ['Conversations'],
  getDashboard: () => ['Dashboard'],
  getRoute: () => ['Routes'],
  getTrip: ({ tripId }) => [getTripTag(tripId)],
  listAccounts: () => ['Accounts'],
  listApiKeys: () => ['ApiKeys'],
  listBookings: () => ['Bookings'],
  listBuses: () => ['Buses'],
  listCompanies: () => ['Companies'],
  listConversations: () => ['Conversations'],
  listNotices: ({ tripId }) => ['Notices', ...(tripId ? [getTripTag(tripId)] : [])],
  listNotifications: () => ['Notifications'],
  listRoutes: () => ['Routes'],
  listTrips: () => ['Trips'],
  listValidations: ({ tripId }) => [getTripTag(tripId)],
};

const MUTATION_TAGS = {
  createApiKey: ['ApiKeys'],
  createBooking: ALL_TRIP_TAGS,
  createBus: ['Buses', 'Dashboard'],
  createCompany: ['Companies'],
  createInstruction: ['Notices', ...TRIP_LIST_TAGS],
  createRoute: ['Routes', 'Dashboard'],
  createTrip: TRIP_LIST_TAGS,
  createTripBatch: TRIP_LIST_TAGS,
  deleteBus: ['Buses', 'Dashboard'],
  deleteRoute: ['Routes', 'Dashboard'],
  deleteTrip: ALL_TRIP_TAGS,
  importBookings: ALL_TRIP_TAGS,
  markConversationRead: ['Conversations'],
  markNotificationsRead: ['Notifications'],
  revokeApiKey: ['ApiKeys'],
  updateAccount: ['Accounts', ...ALL_TRIP_TAGS],
  updateBooking: ALL_TRIP_TAGS,
  updateBus: ['Buses', ...ALL_TRIP_TAGS],
  updateRoute: ['Routes', ...ALL_TRIP_TAGS],
  updateTrip: ALL_TRIP_TAGS,
};

export function getQueryTags(endpointName, args) {
  return QUERY_TAGS[endpointName](args);
}

/** The tag options of the generated endpoints, in the form that `enhanceEndpoints` takes. */
export const ENDPOINT_TAG_OPTIONS = Object.fromEntries([
  ...Object.entries(QUERY_TAGS).map(([endpointName, getTags]) => [
    endpointName,
    { providesTags: (_result, _error, args) => getTags(args) },
  ]),
  // A refusal often means that what the screen shows is stale, so it invalidates too.
  ...Object.entries(MUTATION_TAGS).map(([endpointName, tags]) => [
    endpointName,
    { invalidatesTags: (_result, _error, args) => (args.body?.dry_run ? [] : tags) },
  ]),
]);
