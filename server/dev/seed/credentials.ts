import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import { experiences, qualifications } from '../../src/db/schema/profiles.js';
import { submitVerification } from '../../src/modules/verification/requests.js';
import { decideVerification } from '../../src/modules/verification/review.js';
import { createPdf, storeSeedFile } from './files.js';
import { createPastContext, SEED_MEMBERS, type GetMemberId, type SeedMember } from './member-records.js';

const LAW_SCHOOL = 'Western Law School';

/** `positions` holds a position and its organization, the current one first. Every organization is invented. */
const CAREERS_BY_ROLE = {
  advocate: {
    yearCount: 8,
    positions: [
      ['Counsel', 'Independent practice'],
      ['Junior', 'Periyar Law Chambers'],
    ],
  },
  partner: {
    yearCount: 18,
    positions: [
      ['Partner', 'Private practice'],
      ['Senior associate', 'Sahyadri Law Partners'],
    ],
  },
  in_house: {
    yearCount: 12,
    positions: [
      ['Legal counsel', 'Tamarind Works'],
      ['Associate', 'Sahyadri Law Partners'],
    ],
  },
  student: { yearCount: 0, positions: [['Volunteer', 'Western Law School Legal Aid Clinic']] },
  other: { yearCount: 10, positions: [['Legal consultant', 'Independent practice']] },
} as const;

async function insertCareer({ db, clock }: Context, userId: string, member: SeedMember): Promise<void> {
  const { yearCount, positions } = CAREERS_BY_ROLE[member.role];
  const currentYear = clock.getNow().getFullYear();
  const getStartDate = (index: number): string => `${currentYear - (yearCount / positions.length) * (index + 1)}-01-01`;
  await db.insert(qualifications).values({
    userId,
    id: randomUUID(),
    title: 'B.A., LL.B. (Hons.)',
    institution: LAW_SCHOOL,
    year: currentYear - yearCount,
  });
  await db.insert(experiences).values(
    positions.map(([position, organization], index) => ({
      userId,
      id: randomUUID(),
      position,
      organization,
      startDate: getStartDate(index),
      endDate: index === 0 ? null : getStartDate(index - 1),
    })),
  );
}

async function submitSeedVerification(
  context: Context,
  userId: string,
  member: SeedMember,
  barNumber: string,
): Promise<string | undefined> {
  const issuingBody = member.role === 'student' ? LAW_SCHOOL : 'Sample Bar Council';
  const { uploadId } = await storeSeedFile(context, userId, {
    name: 'Enrolment certificate.pdf',
    purpose: 'certificate',
    content: createPdf(issuingBody, [
      `This sample certifies the enrolment of ${member.name} under number ${barNumber}.`,
    ]),
  });
  const { latestRequest } = await submitVerification(context, userId, {
    barNumber,
    issuingBody,
    certificateUploadId: uploadId,
  });
  return latestRequest?.id;
}

export async function insertSeedCredentials(context: Context, getMemberId: GetMemberId): Promise<void> {
  for (const [index, member] of SEED_MEMBERS.entries()) {
    const userId = getMemberId(member.mailbox);
    const status = member.verification;
    await insertCareer(context, userId, member);
    if (!status) {
      continue;
    }
    const pastContext = createPastContext(context, status === 'pending' ? index * 2 : (120 - index) * 24);
    const requestId = await submitSeedVerification(pastContext, userId, member, `S/${1204 + index * 37}/2018`);
    if (requestId && status !== 'pending') {
      const reason = status === 'rejected' ? 'The certificate is not legible. Please upload a clearer copy.' : '';
      await decideVerification(pastContext, getMemberId('meera'), requestId, { status, reason });
    }
  }
}
