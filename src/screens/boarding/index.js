import PassengerListScreen from './PassengerListScreen';
import ScanHistoryScreen from './ScanHistoryScreen';
import ScanTicketsScreen from './ScanTicketsScreen';

export const boardingScreens = {
  PassengerList: PassengerListScreen,
  ScanTickets: ScanTicketsScreen,
  ScanHistory: ScanHistoryScreen,
};
