import { useEffect, useRef, useState, type FC } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

export interface EmbeddedPageProps {
  url: string;
  /** The accessibility label. */
  title: string;
  /** Posted to the page after each load and whenever it changes, which keeps it out of the URL. */
  message: string;
  onError(): void;
}

export interface EmbeddedPageServices {
  /** Shows one page of our server. */
  EmbeddedPage: FC<EmbeddedPageProps>;
}

const EXTERNAL_LINK_PATTERN = /^https?:/i;

const EmbeddedPage: FC<EmbeddedPageProps> = ({ url, title, message, onError }) => {
  const webViewRef = useRef<WebView>(null);
  const [loadedPage, setLoadedPage] = useState<{ url: string }>();

  useEffect(() => {
    if (loadedPage?.url === url) {
      webViewRef.current?.postMessage(message);
    }
  }, [loadedPage, url, message]);

  /** A link opens in the browser, so no other page can receive `message`. */
  function shouldLoadUrl(requestedUrl: string): boolean {
    if (requestedUrl !== url && EXTERNAL_LINK_PATTERN.test(requestedUrl)) {
      void Linking.openURL(requestedUrl);
    }
    return requestedUrl === url;
  }

  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={{ uri: url }}
      // The WebView would pass a URL outside this list to the system without calling `shouldLoadUrl`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
      onLoad={(event) => setLoadedPage({ url: event.nativeEvent.url })}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
};

export function createEmbeddedPageServices(): EmbeddedPageServices {
  return { EmbeddedPage };
}
