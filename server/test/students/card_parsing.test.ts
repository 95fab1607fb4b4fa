import { describe, expect, it } from 'vitest';
import { parseCard } from '../../src/modules/students/card_reading/card_reader.ts';

const TODAY = '2027-03-01';

/** Reads `lines` as a card printed in a monospaced font. */
function parseLines(lines, confidence = 95) {
  const words = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      confidence,
      bbox: { x0: index * 10, x1: (index + text.length) * 10, y0: lineIndex * 30, y1: lineIndex * 30 + 20 },
    })),
  );
  return parseCard(words, TODAY);
}

describe('the expiry', () => {
  it.each([
    ['30/06/2028', '2028-06-30'],
    ['06/30/28', '2028-06-30'],
    ['31.12.2027', '2027-12-31'],
    ['2028-05-06', '2028-05-06'],
    ['06/06/2028', '2028-06-06'],
    ['06/28', '2028-06-30'],
    ['02/2028', '2028-02-29'],
    ['June 2028', '2028-06-30'],
    ['JUN 28', '2028-06-30'],
    ['5 Sep 2027', '2027-09-05'],
    ['September 5, 2027', '2027-09-05'],
    ['30-JUN-2028', '2028-06-30'],
    ['2027/28', '2028-06-30'],
    ['2024-2028', '2028-06-30'],
    ['09/24 - 06/28', '2028-06-30'],
    ['31/08/2026', '2026-08-31'],
  ])('printed as %s is %s', (printedDate, expectedDate) => {
    expect(parseLines([`Expires: ${printedDate}`]).expiry).toBe(expectedDate);
  });

  it.each([
    ['after an issue date on its line', ['Issued 09/26 Valid until 06/28']],
    ['under its label', ['EXPIRES        ISSUED', '30/06/2028     23/09/2026']],
    ['in a table', ['Born           17/04/2005', 'Expiry date    30/06/2028', 'Issue date     23/09/2026']],
    ['without any label', ['17/04/2005', '30/06/2028', '23/09/2026']],
  ])('is found %s', (_description, lines) => {
    expect(parseLines(lines).expiry).toBe('2028-06-30');
  });

  it.each([
    ['could be two days', 'Expires 05/06/2028'],
    ['does not exist', 'Expires 31/02/2028'],
    ['is a birth date', 'Date of birth 17/04/2005'],
    ['is an issue date', 'Issued 23/09/2026'],
    ['is a future start date', 'Valid from 23/09/2027'],
    ['is unlabelled and in the past', '23/09/2026'],
  ])('is left empty when the only date %s', (_description, line) => {
    expect(parseLines([line]).expiry).toBeNull();
  });
});

describe('the name', () => {
  it.each([
    [['Name: Amara Diallo'], 'Amara Diallo'],
    [['STUDENT CARD', '', 'AMARA DIALLO'], 'Amara Diallo'],
    [['DIALLO, Amara'], 'Amara Diallo'],
    [["Surname       O'CONNOR", 'Given names   JEAN-LUC'], "Jean-Luc O'Connor"],
    [['Riverside University', '', 'Amara', 'DIALLO'], 'Amara Diallo'],
    [['Name: Sofia lyer'], 'Sofia Iyer'],
    [['Name: Ana de la Cruz'], 'Ana de la Cruz'],
  ])('of %j is %s', (lines, expectedName) => {
    expect(parseLines(lines).name).toBe(expectedName);
  });

  it('is left empty when it was read with low confidence', () => {
    expect(parseLines(['Name: Amara Diallo'], 30).name).toBeNull();
  });
});

describe('the school', () => {
  it.each([
    [['UNIVERSITY OF EASTMERE'], 'University of Eastmere'],
    [['University of', 'Eastmere'], 'University of Eastmere'],
    [['Northgate', 'College'], 'Northgate College'],
    [['Northgate College Student Card'], 'Northgate College'],
    [['School of Law', '', 'Riverside University'], 'Riverside University'],
    [['Institution: MIT'], 'MIT'],
  ])('of %j is %s', (lines, expectedSchool) => {
    expect(parseLines(lines).school).toBe(expectedSchool);
  });
});
