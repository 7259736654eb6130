/** "AD" for "Arjun Das". Reads whole code points, so that no surrogate pair is split. */
export function getInitials(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')).toUpperCase();
}
