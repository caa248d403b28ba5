import { buildPlannedTrip, buildRoute } from '../../../testing/builders';
import { buildSheetInput, MARKUP_NAME } from '../testing/sheetInput';
import { renderGpx } from './gpx';

test('the file is GPX 1.1 with the credit, waypoints and track in schema order', () => {
  expect(renderGpx(buildPlannedTrip(), buildRoute())).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Pullthru">
  <metadata>
    <name>Kingman to Holbrook</name>
    <copyright author="OpenStreetMap contributors">
      <license>https://www.openstreetmap.org/copyright</license>
    </copyright>
  </metadata>
  <wpt lat="35.189400" lon="-114.053000">
    <name>Kingman, AZ</name>
    <desc>Start</desc>
    <type>origin</type>
  </wpt>
  <wpt lat="34.902200" lon="-110.158200">
    <name>Holbrook, AZ</name>
    <desc>Destination</desc>
    <type>destination</type>
  </wpt>
  <trk>
    <name>Kingman to Holbrook</name>
    <trkseg>
      <trkpt lat="35.189400" lon="-114.053000"/>
      <trkpt lat="34.902200" lon="-110.158200"/>
    </trkseg>
  </trk>
</gpx>`);
});

test.each([
  ['markup', MARKUP_NAME, `Bob's &lt;RV&gt; &amp; "Camp"`],
  ['an entity', 'A &amp; B ]]>', 'A &amp;amp; B ]]&gt;'],
  ['control characters', 'Big\u0000Pine\u001BRV\uFFFFPark', 'Big Pine RV Park'],
  ['an unpaired surrogate', 'Pine\uDE90RV', 'Pine RV'],
  ['non-ASCII characters', 'Cañon \u{1F690}', 'Cañon \u{1F690}'],
])('a name with %s is valid text in the metadata, waypoint and track', (_description, name, expectedXml) => {
  const { trip, route } = buildSheetInput({ title: name, campName: name });

  const occurrenceCount = renderGpx(trip, route).split(`<name>${expectedXml}</name>`).length - 1;

  expect(occurrenceCount).toBe(3);
});
