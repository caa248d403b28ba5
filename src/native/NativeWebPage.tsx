import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../shared/services/device';

/** The library opens an address outside this list in another app, without asking `isWebRequest`. */
const ALL_ORIGINS = ['*'];

function isWebRequest({ url }: { url: string }): boolean {
  return /^https?:\/\//i.test(url);
}

export function NativeWebPage({ url, onLoadEnd, onError }: WebPageProps): ReactElement {
  return (
    <WebView
      // The system blocks cleartext traffic, and many places list the http address of a site that has https.
      source={{ uri: url.replace(/^http:/i, 'https:') }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isWebRequest}
      onLoadEnd={onLoadEnd}
      onError={onError}
      allowsBackForwardNavigationGestures
    />
  );
}
