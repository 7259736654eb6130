import dayjs from 'dayjs';

import { PAST_TRIP_DAYS } from '../../utils/tripGroups';
import { getServerTime } from '../connection/connectionSlice';
import { manifestReceived, tripAccessLost, tripListReceived } from './tripsSlice';

const MAX_PAGE_SIZE = 200;

export const fetchMyTrips =
  () =>
  async (dispatch, getState, { sessions }) => {
    const session = sessions.getRequired();
    const firstDay = dayjs(getServerTime(getState())).subtract(PAST_TRIP_DAYS, 'day');
    const args = {
      from: firstDay.startOf('day').toISOString(),
      includeOpen: true,
      limit: MAX_PAGE_SIZE,
    };
    const trips = [];
    let cursor = null;
    do {
      const page = await session.call('listTrips', { ...args, cursor });
      trips.push(...page.items);
      cursor = page.next_cursor;
    } while (cursor);
    dispatch(tripListReceived(trips));
  };

export const fetchManifest =
  (tripId) =>
  async (dispatch, getState, { sessions }) => {
    try {
      const manifest = await sessions.getRequired().call('getManifest', { tripId });
      dispatch(manifestReceived({ ...manifest, savedAt: getServerTime(getState()) }));
    } catch (error) {
      if (error.status === 404) dispatch(tripAccessLost(tripId));
      throw error;
    }
  };
