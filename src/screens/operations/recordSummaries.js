import { formatDateTime, formatDuration } from '../../utils/time';
import { joinDetails, pluralize } from '../../utils/text';

// How a record reads in a list row and in a picker: {label, caption}.

export function summarizeBus(bus) {
  return { label: bus.plate, caption: joinDetails(bus.model, pluralize(bus.seats, 'seat')) };
}

export function summarizeRoute(route) {
  const duration = formatDuration(route.stops.at(-1).offset_min);
  return {
    label: route.name,
    caption: joinDetails(pluralize(route.stops.length, 'stop'), duration),
  };
}

export function summarizeCaptain(account) {
  return { label: account.name, caption: account.email };
}

export function summarizeCompany(company) {
  return { label: company.name, caption: company.code };
}

export function summarizeTrip(trip, companyName) {
  return {
    label: trip.route_name,
    caption: joinDetails(formatDateTime(trip.depart_at), trip.bus.plate, companyName),
  };
}

/** "Kolkata – Siliguri · Sun 10 Jan, 21:30" */
export function describeTrip(trip) {
  return joinDetails(trip.route_name, formatDateTime(trip.depart_at));
}
