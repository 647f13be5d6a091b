import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { createJudgment } from '../../support/judgments.js';
import { createMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

it('compresses paragraphs for a client that accepts gzip', async () => {
  const text = Array.from({ length: 20 }, (_, index) => `${index + 1}. The notice was served.`).join('\n');
  const [{ id }, { accessToken }] = [await createJudgment({ text }), await createMember()];

  const response = await testApp.app.inject({
    url: `/api/v1/judgments/${id}/paragraphs`,
    headers: { authorization: `Bearer ${accessToken}`, 'accept-encoding': 'gzip' },
  });

  expect(JSON.parse(gunzipSync(response.rawPayload).toString()).items).toHaveLength(20);
});
