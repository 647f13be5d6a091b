import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import sharp from 'sharp';
import type { Context } from '../../src/context.js';
import { addFile, createFolder } from '../../src/modules/storage/create.js';
import { setFavourite } from '../../src/modules/storage/update.js';
import { createPdf, storeSeedFile } from './files.js';
import { getSeedMemberId } from './members.js';

interface SeedFolder {
  name: string;
  entries: SeedEntry[];
}

interface SeedStoredFile {
  name: string;
  content: Buffer;
  ageDays: number;
  isFavourite?: boolean;
}

type SeedEntry = SeedFolder | SeedStoredFile;

const SUBMISSIONS = [
  '1. The appellant has held a warehousing licence at the port since 2009 and has paid every fee that was demanded of it.',
  '2. The show-cause notice alleged late payment of fees. The order under appeal cancels the licence for subletting, a ground that the notice never mentions.',
  '3. A party cannot answer a case that was never put to it. The appellant would have shown that the second shed was occupied by its own clearing agent.',
  '4. The inspection report on which the Authority relies was not supplied, although it was twice requested in writing.',
  '5. The appellant therefore prays that the order be set aside and the licence restored.',
];

const SITE_PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 400 300">
  <rect width="400" height="300" fill="#f6f1e4"/><rect y="230" width="400" height="70" fill="#a9cfe0"/>
  <path d="M0 60h400M200 60v170" stroke="#cfc6b0" stroke-width="22"/>
  <g stroke="#0b4d64" stroke-width="2"><rect x="40" y="100" width="120" height="90" fill="#e3f0f5"/>
  <rect x="240" y="100" width="120" height="90" fill="#fde2a7"/></g>
  <g font-family="sans-serif" font-size="13" text-anchor="middle" fill="#0f172a"><text x="100" y="150">Shed 1</text>
  <text x="300" y="150">Shed 2</text><text x="200" y="270">Berth 4</text><text x="200" y="32">Harbour Road</text></g>
</svg>`;

function buildPdfEntry(title: string, ageDays: number, paragraphs: string[]): SeedStoredFile {
  return { name: `${title}.pdf`, ageDays, content: createPdf(title, paragraphs) };
}

async function buildEntries(): Promise<SeedEntry[]> {
  const appealEntries = [
    buildPdfEntry('Annexure 1, licence', 21, ['The Authority licenses Varun Mills to occupy Sheds 1 and 2.']),
    buildPdfEntry('Annexure 2, show-cause notice', 21, ['Show cause within 15 days for the late payment of fees.']),
    buildPdfEntry('Annexure 10, fee receipts', 20, ['Receipts for each quarter from April 2009 to March 2021.']),
    { ...buildPdfEntry('Written submissions', 2, SUBMISSIONS), isFavourite: true },
  ];
  const opinionEntries = [
    buildPdfEntry('Limitation on the guarantee', 33, ['Time runs from the demand, not from the default.']),
    buildPdfEntry('Stamp duty on the lease', 12, ['The renewal is a fresh lease and must be stamped as one.']),
  ];
  const matterEntries = [
    { name: 'Port licence appeal', entries: appealEntries },
    { name: 'Opinions', entries: opinionEntries },
    buildPdfEntry('Engagement letter', 40, ['This letter records the scope of our engagement.']),
  ];
  return [
    { name: 'Matters', entries: matterEntries },
    { name: 'Templates', entries: [] },
    { ...buildPdfEntry('Curriculum vitae', 7, ['Advocate in commercial and public law disputes.']), isFavourite: true },
    { name: 'Hearing dates.csv', ageDays: 4, content: Buffer.from('Matter,Stage\nPort licence appeal,Arguments\n') },
    { name: 'Site plan.png', ageDays: 16, content: await sharp(Buffer.from(SITE_PLAN_SVG)).png().toBuffer() },
  ];
}

async function storeEntries(
  context: Context,
  ownerId: string,
  entries: SeedEntry[],
  parentId: string | null,
): Promise<void> {
  for (const entry of entries) {
    const body = { clientId: randomUUID(), name: entry.name, parentId };
    if ('entries' in entry) {
      const folder = await createFolder(context, ownerId, body);
      await storeEntries(context, ownerId, entry.entries, folder.id);
    } else {
      const pastContext = { ...context, clock: { getNow: () => subDays(context.clock.getNow(), entry.ageDays) } };
      const { uploadId } = await storeSeedFile(pastContext, ownerId, entry);
      const file = await addFile(pastContext, ownerId, { ...body, uploadId });
      await setFavourite(context, ownerId, file.id, entry.isFavourite ?? false);
    }
  }
}

export async function seedStorage(context: Context): Promise<void> {
  const entries = await buildEntries();
  await Promise.all(
    ['anika', 'rohan'].map(async (name) => storeEntries(context, await getSeedMemberId(context, name), entries, null)),
  );
}
