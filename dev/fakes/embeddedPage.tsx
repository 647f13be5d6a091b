import { useEffect, useState, type FC } from 'react';
import type { EmbeddedPageProps, EmbeddedPageServices } from '../../src/services/embeddedPage';

const FakeEmbeddedPage: FC<EmbeddedPageProps> = ({ url, title, message }) => {
  const [loadedFrame, setLoadedFrame] = useState<HTMLIFrameElement>();
  useEffect(() => loadedFrame?.contentWindow?.postMessage(message, new URL(url).origin), [loadedFrame, url, message]);
  return (
    <iframe
      src={url}
      title={title}
      onLoad={(event) => setLoadedFrame(event.currentTarget)}
      style={{ flex: 1, border: 0 }}
    />
  );
};

export function createFakeEmbeddedPageServices(): EmbeddedPageServices {
  return { EmbeddedPage: FakeEmbeddedPage };
}
