import { formatParagraphCitation } from '../../src/utils/citations';
import { buildJudgment, buildParagraph } from '../support/judgments';

const judgment = buildJudgment({ title: 'A v. B' });

it("cites the court's paragraph number", () => {
  expect(formatParagraphCitation(judgment, buildParagraph({ label: '24' }))).toBe('A v. B, 2020 SMPL 9, para 24');
});

it('omits a generated number', () => {
  expect(formatParagraphCitation(judgment, buildParagraph({ isLabelGenerated: true }))).toBe('A v. B, 2020 SMPL 9');
});

it('names the opinion', () => {
  expect(formatParagraphCitation(judgment, buildParagraph(), 'Sen, J. (dissenting)')).toBe(
    'A v. B, 2020 SMPL 9, para 1, per Sen, J. (dissenting)',
  );
});

it('identifies an unreported judgment by court and date', () => {
  expect(formatParagraphCitation({ ...judgment, citation: null }, buildParagraph())).toBe(
    'A v. B (Sample Court, 1 January 2020), para 1',
  );
});
