// The letters on a rider's avatar.

/** "TR", from the first and the last word of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  const [firstLetter = '', ...otherLetters] = letters;
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
