import { expect, it } from 'vitest';
import { withdrawJudgment } from '../../support/citations.js';
import { createJudgment } from '../../support/judgments.js';
import { createMember } from '../../support/members.js';
import { fetchPost, publishPost } from '../../support/posts.js';
import { setUpTestApp } from '../../support/test-app.js';

setUpTestApp();

const getQuote = async (paragraphId: string) => (await createMember()).get(`/paragraphs/${paragraphId}/quote`);

it("returns the library's text and number", async () => {
  const { id, paragraphs } = await createJudgment();

  const response = await getQuote(paragraphs[1].id);

  expect(response.json()).toMatchObject({ judgmentId: id, label: '2', opinionTitle: null, text: paragraphs[1].text });
});

it('names the opinion when the judgment has several', async () => {
  const { paragraphs } = await createJudgment({
    text: 'Rao, J.\n1. The notice is bad.\n2. The order falls.\n3. The appeal is allowed.\nSen, J. (dissenting)\n1. I disagree.\n2. I would dismiss the appeal.',
  });

  const response = await getQuote(paragraphs.at(-1).id);

  expect(response.json()).toMatchObject({ label: '2', opinionTitle: 'Sen, J. (dissenting)' });
});

it("applies the viewer's lock to a Pro member's quote", async () => {
  const { paragraphs } = await createJudgment({ isFree: false });
  const post = await publishPost(await createMember({ plan: 'pro' }), { quotedParagraphId: paragraphs[1].id });

  const { quote } = await fetchPost(await createMember(), post.id);

  expect([post.quote.text, quote.text]).toEqual([paragraphs[1].text, null]);
});

it('gives 404 for a paragraph of a withdrawn judgment', async () => {
  const { id, paragraphs } = await createJudgment();
  await withdrawJudgment(id);

  expect((await getQuote(paragraphs[0].id)).statusCode).toBe(404);
});
