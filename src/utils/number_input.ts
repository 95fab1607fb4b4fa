/** Reads a typed number that is not negative, with a point or a comma and at most two decimals. Otherwise null. */
export function parseNumberInput(text: string): number | null {
  const numberText = text.normalize('NFKC').replace(/%\s*$/, '').trim().replace(',', '.');
  return /^\d+(\.\d{0,2})?$/.test(numberText) ? Number(numberText) : null;
}

/** Reads coordinates as map apps copy them, such as `45.52, -122.67` or `45,52; -122,67`. Otherwise null. */
export function parseCoordinates(text: string): { lat: number; lng: number } | null {
  const match = text
    .replaceAll('−', '-')
    .match(/^[\s(]*(-?\d+(?:[.,]\d+)?)°?\s*([NS])?\s*[,;\s]\s*(-?\d+(?:[.,]\d+)?)°?\s*([EW])?[\s)]*$/);
  if (!match) return null;
  const [, latitudeText = '', northOrSouth, longitudeText = '', eastOrWest] = match;
  const lat = Number(latitudeText.replace(',', '.')) * (northOrSouth === 'S' ? -1 : 1);
  const lng = Number(longitudeText.replace(',', '.')) * (eastOrWest === 'W' ? -1 : 1);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Reads a comma-separated list. */
export function parseListInput(text: string): string[] {
  return text
    .split(/[,;]/)
    .map((entry) => entry.trim())
    .filter(Boolean);
}

/** For a value whose field has already refused text that does not parse. */
export function requireParsed<Value>(value: Value | null): Value {
  if (value === null) throw new Error('A form field passed validation but did not parse');
  return value;
}
