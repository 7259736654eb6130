import AccountDetailScreen from './accounts/AccountDetailScreen';
import CompanyEditorScreen from './accounts/CompanyEditorScreen';
import BookingEditorScreen from './booking-editor/BookingEditorScreen';
import BusEditorScreen from './BusEditorScreen';
import RouteEditorScreen from './route-editor/RouteEditorScreen';
import TicketScreen from './ticket/TicketScreen';
import RepeatTripScreen from './trip-editor/RepeatTripScreen';
import TripEditorScreen from './trip-editor/TripEditorScreen';

export { default as OperationsScreen } from './OperationsScreen';

export const operationsScreens = {
  TripEditor: TripEditorScreen,
  RepeatTrip: RepeatTripScreen,
  BusEditor: BusEditorScreen,
  RouteEditor: RouteEditorScreen,
  BookingEditor: BookingEditorScreen,
  Ticket: TicketScreen,
  AccountDetail: AccountDetailScreen,
  CompanyEditor: CompanyEditorScreen,
};
