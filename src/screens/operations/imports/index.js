import BookingImportScreen from './BookingImportScreen';

export const importsScreens = { BookingImport: BookingImportScreen };
