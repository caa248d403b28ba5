import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeWebPage } from './NativeWebPage';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

function renderWebPage(url) {
  render(<NativeWebPage url={url} onLoadEnd={jest.fn()} onError={jest.fn()} />);
  return WebView.mock.lastCall[0];
}

test('an http address is loaded over https', () => {
  expect(renderWebPage('http://example.com/rates').source).toEqual({ uri: 'https://example.com/rates' });
});

test.each([
  ['https://example.com/map', true],
  ['tel:5550100', false],
  ['file:///data/session', false],
  ['intent://scan/#Intent;end', false],
])('following a link to %s is %s', (url, expected) => {
  expect(renderWebPage('https://example.com').onShouldStartLoadWithRequest({ url })).toBe(expected);
});
