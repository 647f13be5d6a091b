import { screen } from '@testing-library/react-native';
import { SummaryPanel } from '../../../src/screens/library/reader/SummaryPanel';
import { buildJudgment, buildParagraph } from '../../support/judgments';
import { renderScreen } from '../../support/render';

const judgment = buildJudgment({
  summaryStatus: 'ready',
  summary: { ratio: [{ text: 'The appeal is allowed.', paragraphIndex: 0 }], holdings: [], paragraphRefs: [] },
});

function renderPanel(opinionTitles: string[]) {
  const paragraphs = opinionTitles.map((opinionTitle, opinionIndex) => buildParagraph({ opinionTitle, opinionIndex }));
  return renderScreen(() => <SummaryPanel judgment={judgment} paragraphs={paragraphs} onOpenParagraph={jest.fn()} />);
}

it("names a sentence's opinion when the judgment has several", async () => {
  await renderPanel(['Rao, J.', 'Iyer, J.']);

  expect(screen.getByText('Rao, J.')).toBeOnTheScreen();
});

it('omits the name of the only opinion', async () => {
  await renderPanel(['Rao, J.']);

  expect(screen.getByText('Ratio')).toBeOnTheScreen();
  expect(screen.queryByText('Rao, J.')).toBeNull();
});
