export const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayanan Subramaniam';
export const LONG_ROUTE_NAME = 'Thiruvananthapuram Central – Kozhikode Mofussil via Alappuzha';

const STOP_NAMES = [
  'Thiruvananthapuram Central Bus Terminal, Thampanoor',
  'കൊല്ലം കെ.എസ്.ആർ.ടി.സി',
  'Kayamkulam',
  'आलप्पुझा बस अड्डा',
];

const STOP_COORDINATES = [
  { lat: 8.4875, lon: 76.9525 },
  { lat: 8.8911, lon: 76.5852 },
];

/** Creates a trip of a 90-seat bus on a 40-stop route with long and non-Latin names. */
export async function createLongTrip(company, fields) {
  const stops = Array.from({ length: 40 }, (_, index) => ({
    name: STOP_NAMES[index] ?? `Milestone ${index * 10}`,
    offset_min: index * 17,
    ...STOP_COORDINATES[index],
  }));
  return company.createTrip({
    route: await company.createRoute({ name: LONG_ROUTE_NAME, stops }),
    bus: await company.createBus({
      model: 'Neoplan Skyliner double-decker sleeper coach',
      seats: 90,
    }),
    departsInMinutes: 10,
    ...fields,
  });
}
