// Renders the logo, the app icons, and the illustrations that src/constants/illustrations.ts names.
import { mkdir, readFile, rm } from 'node:fs/promises';
import { icons as notoCollection } from '@iconify-json/noto';
import sharp from 'sharp';

const ILLUSTRATION_DIRECTORY = 'assets/illustrations';
const ILLUSTRATION_SIZE = 256;
const ICON_SIZE = 1024;

/** A steaming bowl that also reads as a smile, on a 100-unit square. */
const MARK = `<g fill="#fff">
  <path d="M24 50h52a3 3 0 0 1 3 3.2C78 68 66 79 50 79S22 68 21 53.2A3 3 0 0 1 24 50Z"/>
  <path d="M40 23c-6 6 5 10-1 17M61 23c-6 6 5 10-1 17" fill="none" stroke="#fff" stroke-width="6.5" stroke-linecap="round"/>
</g>`;

function createBackground(cornerRadius: number): string {
  return `<linearGradient id="brand" x2="1" y2="1"><stop stop-color="#FB923C"/><stop offset="1" stop-color="#EA580C"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

async function renderSvg(body: string, viewBoxSize: number, pixelSize: number, outputPath: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${body}</svg>`;
  await sharp(Buffer.from(svg)).toFile(outputPath);
}

async function renderBrandImages(): Promise<void> {
  await mkdir('assets/brand', { recursive: true });
  await renderSvg(createBackground(0) + MARK, 100, ICON_SIZE, 'assets/brand/icon.png');
  await renderSvg(createBackground(26) + MARK, 100, ICON_SIZE / 2, 'assets/brand/logo.png');
  await renderSvg(
    `<g transform="translate(16 16) scale(0.68)">${MARK}</g>`,
    100,
    ICON_SIZE,
    'assets/brand/adaptive_icon.png',
  );
}

async function renderIllustrations(): Promise<void> {
  const registrySource = await readFile('src/constants/illustrations.ts', 'utf8');
  await rm(ILLUSTRATION_DIRECTORY, { recursive: true, force: true });
  await mkdir(ILLUSTRATION_DIRECTORY, { recursive: true });
  for (const fileStem of registrySource.match(/\w+(?=\.webp)/g) ?? []) {
    const iconName = fileStem.replaceAll('_', '-');
    const icon = notoCollection.icons[iconName];
    if (!icon) throw new Error(`@iconify-json/noto has no icon named ${iconName}`);
    await renderSvg(icon.body, 128, ILLUSTRATION_SIZE, `${ILLUSTRATION_DIRECTORY}/${fileStem}.webp`);
  }
}

void Promise.all([renderBrandImages(), renderIllustrations()]);
