export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the facts that are present with a middle dot. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function getInitials(name: string): string {
  const nameParts = name.split(' ').filter(Boolean).slice(0, 2);
  return nameParts
    .map((part) => Array.from(part)[0])
    .join('')
    .toUpperCase();
}

/** Picks the same element for the same `key` every time, so that an item keeps its colour or shape. */
export function pickByKey<Choice>(choices: readonly [Choice, ...Choice[]], key: string): Choice {
  const keyHash = Array.from(key).reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973, 0);
  return choices[keyHash % choices.length] ?? choices[0];
}
