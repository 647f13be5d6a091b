import type { CreatePostBody } from '../../src/modules/posts/schemas.js';

export interface SeedPost extends Partial<Pick<CreatePostBody, 'kind' | 'text' | 'tags' | 'visibility'>> {
  ageHours: number;
  /** The citation and the paragraph label. */
  quote?: [string, string];
  pictures?: string[];
  /** A file name in `videos/`, without its extension. */
  video?: string;
  pdf?: { title: string; paragraphs: string[] };
  likeCount?: number;
  /** The author's mailbox and the text, oldest first. */
  comments?: [string, string][];
}

export const MEMBER_POSTS: (SeedPost & { author: string })[] = [
  {
    author: 'rohan',
    ageHours: 2,
    text: 'Read the show-cause notice before you read the order. If the ground is not in the notice, paragraph 24 is your whole argument.',
    quote: ['2023 SMPL 41', '24'],
    tags: ['Administrative'],
    likeCount: 9,
    comments: [
      ['sana', 'And 2017 SMPL 6 for the same point six years earlier. I cite the two together.'],
      ['dev', 'Does it help if the authority adds the ground in a second notice after the hearing?'],
      ['rohan', 'Only if it hears you again. A fresh ground needs a fresh chance to answer it.'],
    ],
  },
  {
    author: 'leela',
    ageHours: 7,
    kind: 'reel',
    text: 'Three checks I make every junior repeat before an appeal leaves chambers.',
    video: 'filing-checks',
    pictures: ['filing-checks'],
    tags: ['Civil'],
    likeCount: 7,
    comments: [['anika', 'The certified copy gets me every time. Apply for it on the day of the order.']],
  },
  {
    author: 'dev',
    ageHours: 11,
    text: 'First week of my court internship: nine matters watched, one order understood, and a library I never want to leave.',
    pictures: ['courthouse', 'bookshelves', 'courthouse-evening'],
    likeCount: 6,
    comments: [['farah', 'One order in week one is a good rate. Keep a notebook of what the bench asks.']],
  },
  {
    author: 'farah',
    ageHours: 20,
    text: 'Five things I now put on the first page of every bail application, since 2022 SMPL 63:\n\n1. Days in custody, as a number.\n2. The maximum sentence for each offence charged.\n3. Witnesses examined, out of witnesses cited.\n4. Who asked for each adjournment.\n5. The conditions my client can actually meet.\n\nA judge with sixty matters on the board should not have to turn the page to learn any of these.',
    tags: ['Criminal'],
    likeCount: 8,
  },
  {
    author: 'anika',
    ageHours: 30,
    text: 'I timed our last twelve arbitrations. Evidence takes longer than everything before it put together, so that is where a procedural order earns its keep.',
    pictures: ['arbitration-chart'],
    tags: ['Arbitration', 'Civil'],
    likeCount: 3,
    comments: [['leela', 'Agree the hearing dates at the first sitting and that bar halves.']],
  },
  {
    author: 'farah',
    ageHours: 52,
    kind: 'reel',
    text: 'What ten years of trials taught me about cross-examination.',
    video: 'cross-examination',
    pictures: ['cross-examination'],
    tags: ['Criminal'],
    likeCount: 5,
  },
  {
    author: 'kabir',
    ageHours: 75,
    text: 'If you have a credit dispute pending, read this paragraph before your next reply.',
    quote: ['2025 SMPL 104', '6'],
    tags: ['Tax'],
    likeCount: 2,
  },
  {
    author: 'arjun',
    ageHours: 100,
    text: 'A few of us in-house are starting a monthly reading group on privacy. First up is 2021 SMPL 152, dissent included. Message me if you would like to join.',
    visibility: 'connections',
    tags: ['Technology'],
    likeCount: 2,
  },
  {
    author: 'rohan',
    ageHours: 3,
    kind: 'story',
    text: 'Item 4 today. Early start.',
    pictures: ['courthouse-portrait'],
  },
  {
    author: 'rohan',
    ageHours: 1,
    kind: 'story',
    text: 'Back to the reports for tomorrow’s rejoinder.',
    pictures: ['bookshelves-portrait'],
  },
  { author: 'sana', ageHours: 2, kind: 'story', text: 'The court reopens today.', pictures: ['courthouse-portrait'] },
  { author: 'dev', ageHours: 4, kind: 'story', text: 'We need two more volunteers.', pictures: ['legal-aid'] },
  { author: 'leela', ageHours: 5, kind: 'story', video: 'filing-checks', pictures: ['filing-checks'] },
];

export const FIRM_UPDATES: SeedPost[] = [
  {
    ageHours: 5,
    text: 'Our note on this quarter’s arbitration rulings.',
    pdf: {
      title: 'Arbitration review',
      paragraphs: [
        'This note lists the arbitration rulings of the Sample Court that we returned to most often this quarter.',
        'Start with Halcyon Builders v. Eastern Canal Board, 2024 SMPL 19.',
      ],
    },
    tags: ['Arbitration'],
    likeCount: 3,
  },
  {
    ageHours: 60,
    text: 'Our library is open to law students on Saturday mornings this term. Bring your college card.',
    pictures: ['bookshelves'],
    likeCount: 2,
  },
];
