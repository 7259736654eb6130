import TripDetailScreen from './TripDetailScreen';

export { default as MyTripsScreen } from './MyTripsScreen';

export const tripsScreens = { TripDetail: TripDetailScreen };
