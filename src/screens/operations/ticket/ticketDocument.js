import QRCode from 'qrcode';

import { colors } from '../../../styles/tokens';
import { escapeHtml, pluralize } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { getTicketStops } from './ticketStops';

const STYLE = `
  @page { margin: 13mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: ${colors.ink}; background: ${colors.paper}; font: 16px/1.35 system-ui, sans-serif; }
  main { max-width: 440px; margin: auto; border: 1.5px solid; border-radius: 24px; overflow: hidden; overflow-wrap: anywhere; }
  header { padding: 18px; background: ${colors.accentLight}; text-align: center; }
  h1 { font-size: 38px; letter-spacing: 6px; }
  h2 { font-size: 20px; }
  small { display: block; font-size: 13px; font-weight: normal; }
  svg { display: block; width: 300px; height: 300px; margin: 8px auto; }
  section { display: grid; gap: 14px; padding: 20px 24px; border-top: 1.5px dashed; }
  .row { display: flex; gap: 16px; }
  .seat { margin-left: auto; text-align: right; white-space: nowrap; }
  .time { min-width: 72px; white-space: nowrap; }
`;

function renderStop({ name, time, caption }) {
  return `<p class="row">
    <b class="time">${formatTime(time)}</b>
    <b>${escapeHtml(name)}<small>${escapeHtml(caption)}</small></b>
  </p>`;
}

/** Returns {html, fileName} of a one-page ticket. Its QR code is a vector, so it prints sharply. */
export async function createTicketDocument({ booking, trip, timeZone }) {
  const qrCode = await QRCode.toString(booking.qr_payload, { type: 'svg' });
  const code = escapeHtml(booking.booking_code);
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Ticket ${code}</title>
  <style>${STYLE}</style>
</head>
<body>
  <main>
    <header><small>BOOKING ID</small><h1>${code}</h1>${escapeHtml(trip.route_name)}</header>
    ${qrCode}
    <section>
      <div class="row">
        <h2><small>Passenger</small>${escapeHtml(booking.passenger_name)}</h2>
        <h2 class="seat"><small>${pluralize(booking.ticket_count, 'ticket')}</small>Seat ${booking.seat}</h2>
      </div>
      ${getTicketStops(booking, trip).map(renderStop).join('')}
      <small>Show this code when you board. Time zone: ${escapeHtml(timeZone)}.</small>
    </section>
  </main>
</body>
</html>`;
  return { html, fileName: `Ticket ${booking.booking_code}` };
}
