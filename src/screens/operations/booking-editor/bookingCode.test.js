import { randomBytes } from 'node:crypto';

import { createBookingCode, sendWithUnusedCode } from './bookingCode';

test('uses no look-alike character for any byte', () => {
  let nextByte = 0;
  const getBytes = (count) => Array.from({ length: count }, () => nextByte++ % 256);

  const codes = Array.from({ length: 64 }, () => createBookingCode({ getBytes }));

  for (const code of codes) expect(code).toMatch(/^[2-9A-HJKMNP-TV-Z]{8}$/);
});

test('gives up after five collisions', async () => {
  const error = { code: 'booking_code_taken' };
  const sendRequest = jest.fn().mockRejectedValue(error);

  await expect(sendWithUnusedCode({ getBytes: randomBytes }, sendRequest)).rejects.toBe(error);
  expect(sendRequest).toHaveBeenCalledTimes(5);
});
