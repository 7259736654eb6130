import { getCalendars } from 'expo-localization';

export const locale = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
