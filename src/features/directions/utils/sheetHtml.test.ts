import { buildSheetInput, MARKUP_NAME } from '../testing/sheetInput';
import { buildDirectionsSheet } from './directionsSheet';
import { renderSheetHtml } from './sheetHtml';

const renderWithName = (name: string) =>
  renderSheetHtml(buildDirectionsSheet(buildSheetInput({ title: name, campName: name })));

test('the document has one block per row', () => {
  const sheet = buildDirectionsSheet(buildSheetInput());

  const kinds = [...renderSheetHtml(sheet).matchAll(/class="row (\w+)"/g)].map(([, kind]) => kind);

  expect(kinds).toEqual(sheet.rows.map(({ kind }) => kind));
});

test('special characters in a name are escaped', () => {
  expect(renderWithName(MARKUP_NAME)).toContain('<p class="text">Bob&#39;s &lt;RV&gt; &amp; &quot;Camp&quot;</p>');
});

test.each(['</title><b>Camp</b>', '{{#rows}}<!--'])('the name %s adds no element', (name) => {
  const listTags = (html: string) => html.match(/<[^>]*>/g);

  expect(listTags(renderWithName(name))).toEqual(listTags(renderWithName('Camp')));
});
