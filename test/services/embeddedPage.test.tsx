import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createEmbeddedPageServices } from '../../src/services/embeddedPage';

const PAGE_URL = 'https://pilcrow.example/static/pdf-viewer/index.html';
const OTHER_URL = 'https://court.example/';

function renderPage() {
  const { EmbeddedPage } = createEmbeddedPageServices();
  const postMessage = jest.fn();
  render(<EmbeddedPage url={PAGE_URL} title="Order.pdf" message="token" onError={jest.fn()} />, {
    createNodeMock: () => ({ postMessage }),
  });
  return { postMessage, webView: screen.getByLabelText('Order.pdf') };
}

it.each([
  [PAGE_URL, [['token']]],
  [OTHER_URL, []],
])('after %s loads, posts %j', (url, expectedCalls) => {
  const { postMessage, webView } = renderPage();

  fireEvent(webView, 'load', { nativeEvent: { url } });

  expect(postMessage.mock.calls).toEqual(expectedCalls);
});

it('opens a link in the browser instead of the WebView', () => {
  const { webView } = renderPage();

  expect(webView.props.onShouldStartLoadWithRequest({ url: OTHER_URL })).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(OTHER_URL);
});
