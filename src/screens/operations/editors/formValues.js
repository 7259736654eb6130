export const MAX_NAME_LENGTH = 100;

/** Fields that the user has not edited follow the server; edited ones keep their input. */
export const KEEP_EDITS = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true };

/** Leaves out unchanged values, so that a save does not overwrite a colleague's change to them. */
export function getChangedValues(values, savedValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== savedValues[name]),
  );
}

/** Validation rules for a text field that holds an integer from `min` to `max`. */
export function requireInteger(min, max) {
  return {
    validate: (text) =>
      (/^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max) ||
      `Enter a whole number from ${min} to ${max}`,
  };
}
