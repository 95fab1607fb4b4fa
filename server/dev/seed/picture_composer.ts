// Draws seed pictures from Noto emoji: plates on a patterned tablecloth.
import { icons as notoCollection } from '@iconify-json/noto';
import sharp from 'sharp';

/** Each is a ground colour and the colour of its pattern. */
const TABLECLOTHS = [
  ['#F2643C', '#F58660'],
  ['#FFC53D', '#FFD76E'],
  ['#1F8A7A', '#3AA090'],
  ['#F7A8B8', '#FAC3CE'],
  ['#27406B', '#375488'],
  ['#9BCB6B', '#B2D98A'],
  ['#C8372D', '#D6554A'],
  ['#7CC4E8', '#9DD4EF'],
  ['#8F6BC7', '#A385D3'],
] as const;

const PASTEL_COLORS = ['#FFE3C7', '#FFF1BF', '#D6F0E4', '#FDDDE3', '#DCE7FA', '#E5F2CF', '#EBE1FA'] as const;

const PATTERN_TILES = [
  '<path d="M0 0h6v12H0z" opacity=".6"/><path d="M0 0h12v6H0z" opacity=".6"/>',
  '<circle cx="3" cy="3" r="1.3"/><circle cx="9" cy="9" r="1.3"/>',
  '<path d="M0 0h5v12H0z"/>',
  '<path d="M0 0h.8v12H0zM0 0h12v.8H0z"/>',
] as const;

/** Centres of the small plates around the main one, in percent of the picture. */
const SIDE_PLATE_LAYOUTS = [
  [
    [9, 25],
    [92, 76],
    [88, 12],
    [12, 90],
  ],
  [
    [92, 28],
    [7, 72],
    [18, 6],
    [80, 95],
  ],
] as const;

export function pickCyclically<Choices extends readonly [unknown, ...unknown[]]>(
  choices: Choices,
  index: number,
): Choices[number] {
  return choices[index % choices.length] ?? choices[0];
}

function drawIcon(iconName: string, x: number, y: number, size: number): string {
  const icon = notoCollection.icons[iconName];
  if (!icon) throw new Error(`@iconify-json/noto has no icon named ${iconName}`);
  return `<svg x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}" viewBox="0 0 128 128">${icon.body}</svg>`;
}

function drawPlate(iconName: string, x: number, y: number, radius: number): string {
  return `<circle cx="${x + radius / 20}" cy="${y + radius / 12}" r="${radius}" opacity=".14"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="#FFFDF9"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.8}" fill="#F7F0E6"/>
    ${drawIcon(iconName, x, y, radius * 1.36)}`;
}

function renderJpeg(body: string, pixelSize: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${body}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** A laid table: the first icon on a large plate, and up to four more around it. `styleIndex` picks cloth and layout. */
export function composeTablePicture(
  [mainIcon = 'fork-and-knife', ...sideIcons]: string[],
  styleIndex: number,
): Promise<Buffer> {
  const [groundColor, patternColor] = pickCyclically(TABLECLOTHS, styleIndex);
  const sidePlates = pickCyclically(SIDE_PLATE_LAYOUTS, styleIndex).map(([x, y], index) => {
    const iconName = sideIcons[index];
    return iconName ? drawPlate(iconName, x, y, 16) : '';
  });
  const body = `<pattern id="cloth" width="12" height="12" patternUnits="userSpaceOnUse" patternTransform="rotate(${20 + styleIndex * 25})">
      <g fill="${patternColor}">${pickCyclically(PATTERN_TILES, styleIndex)}</g>
    </pattern>
    <rect width="100" height="100" fill="${groundColor}"/><rect width="100" height="100" fill="url(#cloth)"/>
    ${sidePlates.join('')}${drawPlate(mainIcon, 50, 49, 27)}`;
  return renderJpeg(body, 900);
}

/** One dish on a plate, with its main ingredient beside it when there is a second icon. */
export function composeDishPicture(
  [dishIcon = 'fork-and-knife', ingredientIcon]: string[],
  styleIndex: number,
): Promise<Buffer> {
  const ground = `<rect width="100" height="100" fill="${pickCyclically(PASTEL_COLORS, styleIndex)}"/>`;
  return renderJpeg(
    ground + drawPlate(dishIcon, 50, 50, 39) + (ingredientIcon ? drawIcon(ingredientIcon, 20, 68, 26) : ''),
    480,
  );
}

export function composeProductPicture([productIcon = 'shopping-bags']: string[], styleIndex: number): Promise<Buffer> {
  const ground = `<rect width="100" height="100" fill="${pickCyclically(PASTEL_COLORS, styleIndex)}"/>`;
  return renderJpeg(ground + drawIcon(productIcon, 50, 50, 56), 480);
}
