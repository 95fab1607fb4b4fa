import sharp, { type Sharp } from 'sharp';

const OCR_SIZE = 1_600;
const ANALYSIS_SIZE = 320;
/** In pixels of the analysis image: wider than any letter, so that the median is the colour behind the text. */
const BACKGROUND_WINDOW_SIZE = 21;
const INK_THRESHOLD = 170;
const MAX_SKEW_DEGREES = 20;

/** One byte for each pixel. */
export interface GrayImage {
  data: Buffer;
  info: { width: number; height: number };
}

function toGrayImage(image: Sharp): Promise<GrayImage> {
  return image.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });
}

function openGrayImage({ data, info: { width, height } }: GrayImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export function loadPhoto(path: string): Promise<GrayImage> {
  return toGrayImage(
    sharp(path)
      .flatten({ background: 'white' })
      .resize(OCR_SIZE, OCR_SIZE, { fit: 'inside' })
      .normalise({ lower: 0, upper: 100 }),
  );
}

/** Keeps what differs from its surroundings, as dark on white. That evens out shadows and light text on a dark band. */
export async function isolateInk(photo: GrayImage): Promise<GrayImage> {
  const { width, height } = photo.info;
  const reduced = await toGrayImage(
    openGrayImage(photo).resize(ANALYSIS_SIZE, ANALYSIS_SIZE, { fit: 'inside' }).median(BACKGROUND_WINDOW_SIZE),
  );
  const background = await toGrayImage(openGrayImage(reduced).resize(width, height, { fit: 'fill' }));
  const difference = await toGrayImage(
    openGrayImage(photo).composite([
      { input: background.data, raw: { width, height, channels: 1 }, blend: 'difference' },
    ]),
  );
  return toGrayImage(openGrayImage(difference).normalise({ lower: 0, upper: 100 }).negate());
}

/** Projects `points` across lines of text at `degrees`. The sum of squares peaks when the lines fall into few rows. */
function scoreAlignment(points: { x: number; y: number }[], degrees: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const pointCountByRow = new Uint32Array(4 * ANALYSIS_SIZE);
  for (const { x, y } of points) {
    const row = Math.round(y * cosine + x * sine) + 2 * ANALYSIS_SIZE;
    pointCountByRow[row] = (pointCountByRow[row] ?? 0) + 1;
  }
  return pointCountByRow.reduce((score, pointCount) => score + pointCount ** 2, 0);
}

/** The clockwise rotation that makes the lines of text horizontal. They may then be upside down. */
export async function findLevellingAngle(ink: GrayImage): Promise<number> {
  const { data, info } = await toGrayImage(openGrayImage(ink).resize(ANALYSIS_SIZE, ANALYSIS_SIZE, { fit: 'inside' }));
  const points: { x: number; y: number }[] = [];
  data.forEach((brightness, index) => {
    if (brightness < INK_THRESHOLD) points.push({ x: index % info.width, y: Math.floor(index / info.width) });
  });
  const skews = Array.from({ length: 2 * MAX_SKEW_DEGREES + 1 }, (_, index) => index - MAX_SKEW_DEGREES);
  const angles = [...skews, ...skews.map((skew) => skew + 90)];
  const scores = angles.map((degrees) => scoreAlignment(points, degrees));
  return angles[scores.indexOf(Math.max(...scores))] ?? 0;
}

export function encodeRotated(image: GrayImage, degrees: number): Promise<Buffer> {
  return openGrayImage(image)
    .rotate(degrees, { background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
