import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { ONBOARDING_BODY } from '../../support/auth.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock, type TestMember } from '../../support/members.js';
import { getProfile } from '../../support/relationships.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload, downloadUpload } from '../../support/uploads.js';

setUpTestApp();

const QUEUE_PATH = '/review/verification-requests';
const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reason: 'The certificate is not legible' };

let reviewer: TestMember;

beforeAll(async () => {
  reviewer = await createMember({ name: 'Meera Krishnan', isStaff: true });
});

async function createRequest(credential = {}, memberOptions = {}) {
  const member = await createMember(memberOptions);
  const { uploadId } = await createUpload(member, { purpose: 'certificate' });
  const body = {
    barNumber: randomUUID(),
    issuingBody: 'Sample Bar Council',
    certificateUploadId: uploadId,
    ...credential,
  };
  const { latestRequest } = (await member.put('/verification', body)).json();
  testApp.clock.advanceTime(1);
  return { id: latestRequest.id, member, body };
}

const decideRequest = (request, decision: object, staffMember = reviewer) =>
  staffMember.post(`${QUEUE_PATH}/${request.id}/decision`, decision);
const getLatestRequest = async ({ member }) => (await member.get('/verification')).json().latestRequest;
const hasBadge = async ({ member }) => (await getProfile(member)).isVerified;
const saveProfile = ({ member }, name: string) =>
  member.put('/profile', { ...ONBOARDING_BODY, name, headline: 'Counsel' });

describe('the badge', () => {
  it('is absent while the request is pending', async () => {
    expect(await hasBadge(await createRequest())).toBe(false);
  });

  it.each([
    [{}, true],
    [{ barNumber: 'K/2/2020' }, false],
    [{ issuingBody: 'Another Bar Council' }, false],
  ])('after approval and a submission that changes %j is %s', async (change, expectedBadge) => {
    const request = await createRequest();
    await decideRequest(request, APPROVAL);

    await request.member.put('/verification', { ...request.body, ...change });

    expect(await hasBadge(request)).toBe(expectedBadge);
  });

  it.each([
    ['Test Member', true],
    ['Another Name', false],
  ])('after approval as Test Member and saving the profile as %s is %s', async (name, expectedBadge) => {
    const request = await createRequest();
    await decideRequest(request, APPROVAL);

    await saveProfile(request, name);

    expect(await hasBadge(request)).toBe(expectedBadge);
  });

  it('is absent after an approval that is concurrent with a change of name', async () => {
    const request = await createRequest();

    await Promise.all([decideRequest(request, APPROVAL), saveProfile(request, 'Another Name')]);

    expect(await hasBadge(request)).toBe(false);
  });
});

describe('a decision', () => {
  it('shows the member the reason for a rejection', async () => {
    const request = await createRequest();

    await decideRequest(request, REJECTION);

    expect(await getLatestRequest(request)).toMatchObject(REJECTION);
  });

  it('needs a reason for a rejection', async () => {
    const response = await decideRequest(await createRequest(), { ...REJECTION, reason: ' ' });

    expect(response.statusCode).toBe(400);
  });

  it('is recorded once when two are concurrent', async () => {
    const request = await createRequest();

    const [approval, rejection] = await Promise.all([
      decideRequest(request, APPROVAL),
      decideRequest(request, REJECTION),
    ]);

    expect([approval.statusCode, rejection.statusCode].sort()).toEqual([204, 409]);
    expect(await hasBadge(request)).toBe(approval.statusCode === 204);
  });

  it('records the reviewer', async () => {
    const request = await createRequest();

    await decideRequest(request, APPROVAL);

    const { items } = (await reviewer.get(QUEUE_PATH, { status: 'decided' })).json();
    expect(items.find(({ id }) => id === request.id).reviewerName).toBe('Meera Krishnan');
  });

  it('is refused on the request of the reviewer', async () => {
    const request = await createRequest({}, { isStaff: true });

    expect((await decideRequest(request, APPROVAL, request.member)).statusCode).toBe(403);
  });

  it('is refused on a request that the member has replaced', async () => {
    const request = await createRequest();
    await request.member.put('/verification', { ...request.body, barNumber: 'K/3/2020' });

    expect((await decideRequest(request, APPROVAL)).json().code).toBe('verification_not_pending');
  });

  it('cannot approve a second account with another spelling of the same credential', async () => {
    await decideRequest(await createRequest({ barNumber: 'K/123/2015' }), APPROVAL);
    const duplicate = await createRequest({ barNumber: 'k-0123-2015', issuingBody: 'The sample bar council' });

    expect((await decideRequest(duplicate, APPROVAL)).json().code).toBe('credential_taken');
  });
});

describe('a resubmission', () => {
  it('is pending after a rejection, with the same certificate', async () => {
    const request = await createRequest();
    await decideRequest(request, REJECTION);

    await request.member.put('/verification', request.body);

    expect(await getLatestRequest(request)).toMatchObject({
      status: 'pending',
      reason: null,
      certificate: { uploadId: request.body.certificateUploadId },
    });
  });

  it('deletes a replaced certificate', async () => {
    const { member, body } = await createRequest();
    const { uploadId } = await createUpload(member, { purpose: 'certificate' });

    await member.put('/verification', { ...body, certificateUploadId: uploadId });

    expect((await downloadUpload(member, body.certificateUploadId)).statusCode).toBe(404);
  });

  it('is refused with the certificate of another member', async () => {
    const [request, otherRequest] = [await createRequest(), await createRequest()];

    expect((await request.member.put('/verification', otherRequest.body)).statusCode).toBe(404);
  });
});

describe('the queue', () => {
  it('lists the oldest request first across pages', async () => {
    const requests = [await createRequest(), await createRequest(), await createRequest()];

    const requestIds = await listItemIds(reviewer, QUEUE_PATH, { limit: 2 });

    expect(requestIds.slice(-3)).toEqual(requests.map(({ id }) => id));
  });

  it('shows the certificate to a reviewer whom the member has blocked', async () => {
    const { member, body } = await createRequest();
    await insertBlock(member, reviewer);

    expect((await downloadUpload(reviewer, body.certificateUploadId)).statusCode).toBe(200);
  });
});
