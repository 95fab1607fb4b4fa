import { runWithRecognizer, type RecognizedText } from '../../../providers/text_recognizer.ts';
import type { CardScan } from '../student_schemas.ts';
import { findExpiry } from './card_expiry.ts';
import { encodeRotated, findLevellingAngle, isolateInk, loadPhoto, type GrayImage } from './card_image.ts';
import { listCardEntries } from './card_layout.ts';
import { findHolderName, findSchool } from './card_names.ts';

/** Less certain text is left for the user to type, since a wrong prefill is worse than none. */
const MIN_CONFIDENCE = 50;
const FIELD_COUNT = 3;
const QUARTER_TURN_DEGREES = [0, 180, 90, 270];

export function parseCard(words: RecognizedText[], today: string): CardScan {
  const entries = listCardEntries(words).filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return { name: findHolderName(entries), school: findSchool(entries), expiry: findExpiry(entries, today) };
}

function countFields(scan: CardScan): number {
  return Object.values(scan).filter(Boolean).length;
}

/** Reads the photo at `path`. An orientation is judged by the fields found, since confidence stays high on a failed read. */
export function readCard(path: string, today: string): Promise<CardScan> {
  return runWithRecognizer(async (recognizeWords) => {
    const scanImage = async (image: GrayImage, degrees: number): Promise<CardScan> =>
      parseCard(await recognizeWords(await encodeRotated(image, degrees)), today);

    const photo = await loadPhoto(path);
    const ink = await isolateInk(photo);
    const levellingAngle = await findLevellingAngle(ink);
    let best = { degrees: levellingAngle, scan: parseCard([], today) };
    for (const degrees of QUARTER_TURN_DEGREES.map((turn) => levellingAngle + turn)) {
      const scan = await scanImage(ink, degrees);
      if (countFields(scan) > countFields(best.scan)) best = { degrees, scan };
      if (countFields(scan) === FIELD_COUNT) return scan;
      if (countFields(scan) > 1) break;
    }

    // The plain photo keeps text that isolating the ink loses, such as letters that touch the edge of a band.
    const secondScan = await scanImage(photo, best.degrees);
    const { name, school, expiry } = best.scan;
    return { name: name ?? secondScan.name, school: school ?? secondScan.school, expiry: expiry ?? secondScan.expiry };
  });
}
