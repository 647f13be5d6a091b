import sharp from 'sharp';

const NAVY = '#0B2F4F';
const TEAL = '#0B4D64';
const AMBER = '#F59E0B';
const CREAM = '#FBF3E2';
const BOOK_COLORS = ['#7C2D12', '#14532D', '#1E3A5F', '#9A6B2F', '#581C2B'];

const repeatShape = (count: number, drawShape: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

const drawRectangle = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const drawText = (x: number, y: number, size: number, fill: string, text: string, family = 'sans-serif'): string =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="600" font-family="${family}" fill="${fill}">${text}</text>`;

const createSvg = (width: number, height: number, background: string, shapes: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${drawRectangle(0, 0, width, height, background)}${shapes.join('')}
  </svg>`;

function drawCourthouse(width: number, height: number, skyColor: string): string {
  const groundY = height * 0.5 + 190;
  return createSvg(width, height, 'url(#sky)', [
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColor}"/><stop offset=".8" stop-color="#F6C177"/></linearGradient>`,
    `<g transform="translate(${width / 2} ${groundY})">`,
    `<circle cx="170" cy="-300" r="46" fill="#FFF1C9"/>`,
    drawRectangle(-3, -372, 6, 40, CREAM),
    `<circle cy="-250" r="88" fill="#E9D8B4"/>`,
    drawRectangle(-200, -190, 400, 160, '#8C4A32'),
    repeatShape(8, (index) => drawRectangle(-193 + index * 52, -190, 22, 160, CREAM)),
    `<path d="M-225 -186v-18L0 -268l225 64v18z" fill="${CREAM}"/>`,
    repeatShape(3, (index) =>
      drawRectangle(-215 - index * 16, -36 + index * 12, 430 + index * 32, 12, index % 2 ? CREAM : '#E9D8B4'),
    ),
    '</g>',
    drawRectangle(0, groundY, width, height, NAVY),
  ]);
}

function drawBookshelves(width: number, height: number): string {
  const drawBook = (shelfIndex: number, index: number): string => {
    const seriesIndex = Math.floor(index / 4) + shelfIndex * 2;
    const bookHeight = 164 - (seriesIndex % 3) * 12;
    const x = 8 + index * 42;
    const y = shelfIndex * 200 + 184 - bookHeight;
    return (
      drawRectangle(x, y, 39, bookHeight, BOOK_COLORS[seriesIndex % BOOK_COLORS.length] ?? NAVY) +
      drawRectangle(x, y + 18, 39, 4, '#E5B95C') +
      drawRectangle(x + 7, y + 38, 25, 26, CREAM) +
      drawRectangle(x, y + bookHeight - 24, 39, 4, '#E5B95C')
    );
  };
  const drawShelf = (shelfIndex: number): string =>
    repeatShape(Math.ceil(width / 42), (index) => drawBook(shelfIndex, index)) +
    drawRectangle(0, shelfIndex * 200 + 184, width, 16, '#6B4423');
  return createSvg(width, height, '#24160C', [repeatShape(Math.ceil(height / 200), drawShelf)]);
}

function drawChart(title: string, values: Record<string, number>): string {
  const bars = Object.entries(values).map(
    ([label, value], index) =>
      drawText(50, 190 + index * 90, 26, NAVY, label) +
      drawRectangle(230, 155 + index * 90, value * 42, 52, index === 2 ? AMBER : TEAL) +
      drawText(245 + value * 42, 190 + index * 90, 26, NAVY, String(value)),
  );
  return createSvg(800, 530, CREAM, [drawText(50, 90, 36, NAVY, title, 'serif'), ...bars]);
}

/** Has the layout of the clips in `videos/`, for which it serves as the poster. */
function drawSlide(background: string, titleLines: string[], items: string[]): string {
  return createSvg(540, 960, background, [
    drawRectangle(70, 270, 60, 6, AMBER),
    ...titleLines.map((line, index) => drawText(70, 345 + index * 58, 40, '#FFFFFF', line, 'serif')),
    ...items.map(
      (item, index) =>
        `<circle cx="92" cy="${480 + index * 70}" r="22" fill="${AMBER}"/>` +
        drawText(84, 489 + index * 70, 24, NAVY, String(index + 1)) +
        drawText(132, 490 + index * 70, 28, '#FFFFFF', item),
    ),
  ]);
}

const PICTURES: Record<string, string> = {
  courthouse: drawCourthouse(800, 600, '#3B82A6'),
  'courthouse-evening': drawCourthouse(800, 600, '#3B1D5E'),
  'courthouse-portrait': drawCourthouse(540, 960, '#1D5C8A'),
  bookshelves: drawBookshelves(800, 600),
  'bookshelves-portrait': drawBookshelves(540, 960),
  'arbitration-chart': drawChart('Months spent at each stage', { Tribunal: 4, Pleadings: 6, Evidence: 11, Award: 3 }),
  'filing-checks': drawSlide(TEAL, ['Three checks', 'before you file'], ['Limitation', 'Court fee', 'Certified copy']),
  'cross-examination': drawSlide(
    '#3B1D5E',
    ['Three rules of', 'cross-examination'],
    ['One fact a question', 'Never ask why', 'Stop when ahead'],
  ),
  'legal-aid': drawSlide('#14532D', ['Legal aid clinic', 'this Saturday'], ['Tenancy', 'Pensions', 'Maintenance']),
};

export function renderPicture(name: string): Promise<Buffer> {
  const svg = PICTURES[name];
  if (!svg) {
    throw new Error(`Unknown seed picture "${name}"`);
  }
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
