// Turns recognised words into entries: runs of text, each with the label that is printed before or above it.
import type { RecognizedText } from '../../../providers/text_recognizer.ts';

/** Where several match at one position, the first wins. */
const PATTERN_BY_LABEL = {
  otherDate:
    /date of birth|birth ?date|d\.?o\.?b|born|date of issue|issued? ?(?:date|on)?|valid from|start date|(?:member|student) since|enrolled/,
  expiry:
    /(?:date of )?expir\w*(?: date| on)?|exp(?:\.? date)?|(?:valid|good) ?(?:until|till|to|thru|through)|valid(?:ity| for)?|end date|ends|academic year|session/,
  surname: /surname|(?:last|family) name/,
  givenName: /(?:given|first) names?|forenames?/,
  school: /institution|(?:school|college|university)(?: name|(?= ?:))|^school$/,
  name: /(?:student |full |card ?holder )?name|card ?holder/,
  other: /course|program(?:me)?|faculty|department|major|degree|(?:student|library|card|id) (?:no|number)/,
};
export type CardLabel = keyof typeof PATTERN_BY_LABEL;

const LABELS = Object.keys(PATTERN_BY_LABEL) as CardLabel[];
const labelAlternatives = LABELS.map((label) => `(?<${label}>${PATTERN_BY_LABEL[label].source})`).join('|');
const LABEL_PATTERN = new RegExp(`\\b(?:${labelAlternatives})(?![a-z])[\\s:;.]*`, 'gi');

// Distances are in multiples of the text's height.
const MAX_WORD_GAP = 1.3;
const MAX_LINE_GAP = 1.6;

export interface CardEntry extends RecognizedText {
  label?: CardLabel;
}

export function getTextHeight({ bbox }: RecognizedText): number {
  return bbox.y1 - bbox.y0;
}

function isOnSameLine(first: RecognizedText, second: RecognizedText): boolean {
  const overlap = Math.min(first.bbox.y1, second.bbox.y1) - Math.max(first.bbox.y0, second.bbox.y0);
  return overlap > Math.min(getTextHeight(first), getTextHeight(second)) / 2;
}

export function isDirectlyBelow(lower: RecognizedText, upper: RecognizedText): boolean {
  const isInSameColumn = lower.bbox.x0 < upper.bbox.x1 && upper.bbox.x0 < lower.bbox.x1;
  const isClose = lower.bbox.y0 - upper.bbox.y1 < MAX_LINE_GAP * getTextHeight(upper);
  return isInSameColumn && isClose && lower.bbox.y0 > upper.bbox.y0 && !isOnSameLine(lower, upper);
}

export function joinTexts(first: RecognizedText, second: RecognizedText): RecognizedText {
  return {
    text: `${first.text} ${second.text}`,
    confidence: Math.min(first.confidence, second.confidence),
    bbox: {
      x0: Math.min(first.bbox.x0, second.bbox.x0),
      y0: Math.min(first.bbox.y0, second.bbox.y0),
      x1: Math.max(first.bbox.x1, second.bbox.x1),
      y1: Math.max(first.bbox.y1, second.bbox.y1),
    },
  };
}

/** Edges, logos and portraits are read as short runs of doubtful characters. */
function isNoise({ text, confidence }: RecognizedText): boolean {
  const characterCount = text.match(/[\p{L}\d]/gu)?.length ?? 0;
  return characterCount === 0 ? !/^[-–—/&:]$/.test(text) : characterCount <= 2 && confidence < 60;
}

/** Groups words by position, because the recogniser's own lines join columns and split at wide spaces. */
function groupIntoRuns(words: RecognizedText[]): RecognizedText[] {
  const runs: RecognizedText[] = [];
  for (const word of words.toSorted((first, second) => first.bbox.x0 - second.bbox.x0)) {
    const run = runs.find(
      (candidate) =>
        isOnSameLine(candidate, word) && word.bbox.x0 - candidate.bbox.x1 < MAX_WORD_GAP * getTextHeight(candidate),
    );
    if (run) Object.assign(run, joinTexts(run, word));
    // A single character with nothing before it is usually a logo.
    else if (word.text.length > 1 || /\d/.test(word.text)) runs.push({ ...word });
  }
  return runs.sort((first, second) => first.bbox.y0 - second.bbox.y0);
}

/** "Issued 09/24 Expires 06/28" is one run and two entries. A label without a value gives an entry without text. */
function splitAtLabels(run: RecognizedText): CardEntry[] {
  const matches = [...run.text.matchAll(LABEL_PATTERN)];
  const labelledEntries = matches.map((match, index) => ({
    ...run,
    label: LABELS.find((label) => match.groups?.[label]),
    text: run.text.slice(match.index + match[0].length, matches[index + 1]?.index).trim(),
  }));
  const leadingText = run.text.slice(0, matches[0]?.index).trim();
  return /[\p{L}\d]/u.test(leadingText) ? [{ ...run, text: leadingText }, ...labelledEntries] : labelledEntries;
}

function findValue(labelEntry: CardEntry, entries: CardEntry[]): CardEntry | undefined {
  const entryBelow = entries.find((entry) => isDirectlyBelow(entry, labelEntry));
  const [entryToTheRight] = entries
    .filter((entry) => isOnSameLine(entry, labelEntry) && entry.bbox.x0 >= labelEntry.bbox.x1)
    .sort((first, second) => first.bbox.x0 - second.bbox.x0);
  return [entryBelow, entryToTheRight].find((entry) => entry && !entry.label);
}

/** Lists the entries from top to bottom. */
export function listCardEntries(words: RecognizedText[]): CardEntry[] {
  const entries = groupIntoRuns(words.filter((word) => !isNoise(word))).flatMap(splitAtLabels);
  for (const labelEntry of entries.filter(({ text }) => !text)) {
    const value = findValue(labelEntry, entries);
    if (value) value.label = labelEntry.label;
  }
  return entries.filter(({ text }) => text);
}
