// Digits and letters without 0, 1, I, L, O and U, which are misread as other characters.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 8;
const MAX_ATTEMPTS = 5;
// Bytes from this value up are discarded so that every character is equally likely.
const BYTE_LIMIT = 256 - (256 % ALPHABET.length);

export function createBookingCode(random) {
  let code = '';
  while (code.length < CODE_LENGTH) {
    for (const byte of random.getBytes(CODE_LENGTH - code.length)) {
      if (byte < BYTE_LIMIT) code += ALPHABET[byte % ALPHABET.length];
    }
  }
  return code;
}

/** Calls `sendRequest(code)` with a new code until the server accepts one as unused. */
export async function sendWithUnusedCode(random, sendRequest) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await sendRequest(createBookingCode(random));
    } catch (error) {
      if (error.code !== 'booking_code_taken' || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
