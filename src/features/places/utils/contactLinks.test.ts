import { buildPhoneUrl, formatPhone, parseWebHost } from './contactLinks';

test.each([
  ['https://www.example.com/park?site=4', 'example.com'],
  ['HTTP://Example.com:8080', 'example.com'],
  ['https://park.example@other.example/', 'other.example'],
  ['javascript:alert(1)', null],
  ['file:///park.html', null],
  ['intent://example.com', null],
  ['https://', null],
])('the web host of %s is %s', (url, expectedHost) => {
  expect(parseWebHost(url)).toBe(expectedHost);
});

test.each([
  ['(928) 555-0142', 'tel:+19285550142'],
  ['+1 928 555 0142; +1 928 555 0199', 'tel:+19285550142'],
  ['928.555.0142 ext. 12', 'tel:+19285550142'],
  ['1-800-555-CAMP', 'tel:+18005552267'],
  ['+52 55 5555 0142', 'tel:+525555550142'],
])('%s is dialed as %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['+1-928-555-0142', '(928) 555-0142'],
  ['928.555.0142 ext. 12', '928.555.0142 ext. 12'],
])('%s is shown as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
