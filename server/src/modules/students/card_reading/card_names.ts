import { getTextHeight, isDirectlyBelow, joinTexts, type CardEntry, type CardLabel } from './card_layout.ts';

const INSTITUTION_PATTERN =
  /\b(?:universi\p{L}+|college|institut\p{L}*|academy|polytechnic|conservato\p{L}+|hochschule|seminary)/iu;
/** On a card that names an institution, "School of Law" is only a department. */
const SCHOOL_PATTERN = /\bschool\b/i;
const CARD_TITLE_PATTERN = /\b(?:student|campus)(?: id| identity| identification)?(?: card| pass)?\b/gi;

/** Words that a card prints in large type and that are not part of a person's name. */
const CARD_VOCABULARY_PATTERN =
  /\b(?:students?|card|id|identi\w+|campus|library|(?:under|post)?graduate|(?:full|part).time|union|signature|bachelor|master|b\.?sc|m\.?sc|phd|ba|year|of|and|the|arts?|sciences?|studies|engineering|business|medicine|technology|international|access|photo|scholar)\b/i;
const NAME_PATTERN = /^\p{Lu}[\p{L}'.-]+,?(?: [\p{L}'.-]+,?){0,3} \p{Lu}[\p{L}'-]+(?: \p{Lu}\.?)?$/u;
const LOWER_CASE_WORDS = ['of', 'and', 'the', 'for', 'at', 'in', 'de', 'der', 'van', 'von'];
const SAME_SIZE_RATIO = 0.9;

/** A sans-serif I looks like l, and no part of a name starts with l except the particles la, le, las and los. */
function restoreInitialI(name: string): string {
  return name.replaceAll(/(?<=^|[ -])l(?![aeo]s? )/g, 'I');
}

/** Drops the punctuation that the recogniser found around the text. */
function trimText(text: string): string {
  return text.replaceAll(/[‘’`]/g, "'").replaceAll(/^\P{L}+|[^\p{L}.]+$/gu, '');
}

/** Converts words in capitals, and leaves the others as printed. */
function toTitleCase(text: string): string {
  const words = text.split(' ').map((word, index) => {
    const lowerCaseWord = word.toLowerCase();
    if (word !== word.toUpperCase()) return word;
    if (index > 0 && LOWER_CASE_WORDS.includes(lowerCaseWord)) return lowerCaseWord;
    return lowerCaseWord.replaceAll(/(?<=^|[-.&]|^\p{L}'|^mc)\p{L}/gu, (letter) => letter.toUpperCase());
  });
  return words.join(' ');
}

function findLabelledText(entries: CardEntry[], label: CardLabel): string | undefined {
  const entry = entries.find((candidate) => candidate.label === label && /^\D*\p{L}{2}\D*$/u.test(candidate.text));
  return entry && trimText(entry.text);
}

function removeCardTitle({ text }: CardEntry): string {
  return trimText(text.replaceAll(CARD_TITLE_PATTERN, ''));
}

/** The line that names a kind of school, with the line above or below when the name is broken over two. */
function findSchoolEntries(entries: CardEntry[]): CardEntry[] {
  const lines = entries.filter(
    (entry) =>
      !entry.label && /^[^\d@]{2,60}$/.test(removeCardTitle(entry)) && !/property|return|found/i.test(entry.text),
  );
  const pattern = [INSTITUTION_PATTERN, SCHOOL_PATTERN].find((candidate) =>
    lines.some(({ text }) => candidate.test(text)),
  );
  const mainLine = lines.find(({ text }) => pattern?.test(text));
  if (!pattern || !mainLine) return [];

  const [textBefore = '', textAfter = ''] = removeCardTitle(mainLine).split(pattern);
  const lineBelow = lines.find((line) => isDirectlyBelow(line, mainLine));
  if (lineBelow && (/ (?:of|for|and|&)$/i.test(textAfter) || /^(?:of|for) /i.test(lineBelow.text)))
    return [mainLine, lineBelow];

  const lineAbove = lines.findLast((line) => isDirectlyBelow(mainLine, line));
  const lacksOwnName = /^(?:(?:state|community|technical|high|metropolitan) )?$/i.test(textBefore);
  return lineAbove && lacksOwnName ? [lineAbove, mainLine] : [mainLine];
}

export function findSchool(entries: CardEntry[]): string | null {
  const school = findLabelledText(entries, 'school') ?? findSchoolEntries(entries).map(removeCardTitle).join(' ');
  // In a name that has lower-case letters or only one word, a word in capitals is an acronym.
  return (/^\P{Ll}+ \P{Ll}+$/u.test(school) ? toTitleCase(school) : school) || null;
}

function findLabelledName(entries: CardEntry[]): string | undefined {
  const surname = findLabelledText(entries, 'surname');
  const name = findLabelledText(entries, 'name');
  if (!surname) return name;
  const givenName = findLabelledText(entries, 'givenName') ?? name;
  return givenName && `${givenName} ${surname}`;
}

function isPersonName(text: string): boolean {
  return (
    NAME_PATTERN.test(text) &&
    ![CARD_VOCABULARY_PATTERN, INSTITUTION_PATTERN, SCHOOL_PATTERN].some((pattern) => pattern.test(text))
  );
}

/** A single word may be the first half of a name that is broken over two lines. */
function joinBrokenName(line: CardEntry, lines: CardEntry[]): CardEntry {
  const lineBelow = lines.find((candidate) => isDirectlyBelow(candidate, line));
  if (!lineBelow) return line;
  const isSurnameBelow =
    !lineBelow.text.includes(' ') && getTextHeight(lineBelow) > SAME_SIZE_RATIO * getTextHeight(line);
  const joinedLines = joinTexts(line, lineBelow);
  return (!line.text.includes(' ') || isSurnameBelow) && isPersonName(joinedLines.text) ? joinedLines : line;
}

/** The largest text that looks like a person's name. */
function findUnlabelledName(entries: CardEntry[]): string | undefined {
  const schoolEntries = findSchoolEntries(entries);
  const lines = entries.filter((entry) => !entry.label && !schoolEntries.includes(entry));
  return lines
    .toSorted((first, second) => getTextHeight(second) - getTextHeight(first))
    .map((line) => restoreInitialI(trimText(joinBrokenName(line, lines).text)))
    .find(isPersonName);
}

export function findHolderName(entries: CardEntry[]): string | null {
  const printedName = findLabelledName(entries) ?? findUnlabelledName(entries);
  return printedName ? toTitleCase(restoreInitialI(printedName).split(/, ?/).reverse().join(' ')) : null;
}
