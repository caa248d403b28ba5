import type { ReactElement } from 'react';
import type { WebPageProps } from '../../src/shared/services/device';

export function PreviewWebPage({ url, onLoadEnd }: WebPageProps): ReactElement {
  return (
    <iframe title={url} src={url} sandbox="" onLoad={onLoadEnd} style={{ flex: 1, border: 0, background: 'white' }} />
  );
}
