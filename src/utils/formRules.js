export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function limitLength(maxLength) {
  return { maxLength: { value: maxLength, message: `Use at most ${maxLength} characters` } };
}

/** Rules for text that must hold more than spaces. `message` says what to enter. */
export function requireText(message, maxLength) {
  return {
    validate: (value) => Boolean(value?.trim()) || message,
    ...(maxLength && limitLength(maxLength)),
  };
}

export const emailRules = {
  required: 'Enter your email',
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: 'Enter a valid email address' },
};

export const newPasswordRules = {
  required: 'Enter a password',
  ...limitLength(MAX_PASSWORD_LENGTH),
  minLength: {
    value: MIN_PASSWORD_LENGTH,
    message: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  },
};
