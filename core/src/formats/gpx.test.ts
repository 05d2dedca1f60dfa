import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { readGpx } from './gpxReader';
import { writeGpx } from './gpxWriter';

const DATA = process.env.GUIDE_TEST_DATA;
const gpx = inner => `<?xml version="1.0"?><gpx version="1.1">${inner}</gpx>`;
const track = points => gpx(`<trk><trkseg>${points}</trkseg></trk>`);
const P = '<trkpt lat="40" lon="-77"/>';

describe('writing', () => {
  test('times across a clock change are UTC', () => {
    const times = ['2027-11-07T01:30:00-04:00', '2027-11-07T01:15:00-05:00'].map(Date.parse);
    const file = writeGpx({ tracks: [{ points: times.map(t => ({ lat: 40, lng: -77, t })) }] });
    expect(file.match(/T[\d:]+Z/g)).toEqual(['T05:30:00Z', 'T06:15:00Z']);
    const [first, last] = readGpx(file).tracks[0].points;
    expect(last.t! - first.t!).toBe(2_700_000);
  });

  test('coordinates use a decimal point and never an exponent', () => {
    const waypoints = [
      { lat: 40.12345, lng: -77.54321 },
      { lat: 1e-7, lng: 180 },
    ];
    expect(writeGpx({ waypoints }).match(/lat=[^>]+/g)).toEqual([
      'lat="40.1234500" lon="-77.5432100"',
      'lat="0.0000001" lon="-180"',
    ]);
  });

  test('a pause starts a new segment', () => {
    const points = [0, 0, 1, 1].map(seg => ({ lat: 40, lng: -77, seg }));
    expect(writeGpx({ tracks: [{ points }] }).match(/<trkseg>/g)).toHaveLength(2);
  });

  test.each([
    ['Ana & Bo <3 ]]> 🌲', 'Ana & Bo <3 ]]> 🌲'],
    ['Ana & Bo\u000B <3 ]]> 🌲', 'Ana & Bo <3 ]]> 🌲'],
    ['Loop 7/4 10:30?', 'Loop 7/4 10:30?'],
    ['🌲'.repeat(80), '🌲'.repeat(80)],
    ['&amp; &#127794;', '&amp; &#127794;'],
  ])('the name %j reads back as %j', (name, expected) => {
    expect(readGpx(writeGpx({ tracks: [{ name, points: [{ lat: 1, lng: 2 }] }] })).tracks[0].name).toBe(expected);
  });

  test('whatever is written reads back the same', () => {
    const scaled = (limit, scale) => fc.integer({ min: -limit * scale, max: limit * scale }).map(n => n / scale);
    const point = fc.record({
      lat: scaled(90, 1e7),
      lng: scaled(179, 1e7),
      alt: fc.option(scaled(9000, 10)),
      t: fc.option(fc.integer({ min: 1, max: 4e12 })),
    });
    const words = fc.string({ unit: 'grapheme' }).map(text => text.trim());
    const labels = fc.record({ name: words, note: words, type: words });
    fc.assert(
      fc.property(labels, fc.array(point, { minLength: 1 }), (text, places) => {
        const lines = [{ ...text, points: places.map(place => ({ ...place, acc: null, seg: 0 })) }];
        const waypoints = places.map(place => ({ ...place, ...text }));
        const document = { name: text.name, tracks: lines, routes: lines, waypoints };
        expect(readGpx(writeGpx(document))).toEqual(JSON.parse(JSON.stringify(document)));
      }),
      { seed: 7 },
    );
  });
});

describe('reading', () => {
  test('takes the forms that other apps write', () => {
    const file =
      '\uFEFF\r\n<g:gpx xmlns:g="x"><g:trk><g:name><![CDATA[A & B]]> &#x1F332;&#127794;</g:name>' +
      '<g:link><g:type>text/html</g:type></g:link><g:trkseg/><g:trkseg>' +
      "<g:trkpt lon='-77,5' lat=' 40,25 '><g:ele>12,5</g:ele><g:time>2027-01-09 10:00:00</g:time>" +
      '<g:name>TP1</g:name><g:extensions><hAcc>4</hAcc></g:extensions></g:trkpt></g:trkseg></g:trk></g:gpx>';
    const point = { lat: 40.25, lng: -77.5, alt: 12.5, acc: 4, t: Date.parse('2027-01-09T10:00:00Z'), seg: 0 };
    expect(readGpx(file).tracks).toEqual([{ name: 'A & B 🌲🌲', note: '', type: '', points: [point] }]);
  });

  test.each([
    [' \n', 'empty'],
    ['name,lat,lng', 'notGpx'],
    ['<svg/>', 'notGpx'],
    ['<kml></kml>', 'otherFormat'],
    ['PK\u0003\u0004', 'otherFormat'],
    [Buffer.from(`\uFEFF${track(P)}`, 'utf16le').toString(), 'notUtf8'],
    [track(P).slice(0, -6), 'cutShort'],
    [track(P).slice(0, -30), 'cutShort'],
    [track(`${P}</trk>`), 'brokenXml'],
    [track('<trkpt lat="91" lon="0"/>'), 'badPosition'],
    [track('<trkpt lat="" lon="0"/>'), 'badPosition'],
    [track('<trkpt lat="1" lon="2"><time>01/02/2027</time></trkpt>'), 'badTime'],
    [track(''), 'nothingInside'],
  ])('refuses %j as %s', (file, code) => {
    expect(() => readGpx(file)).toThrow(expect.objectContaining({ code }));
  });

  test('refuses what is past a limit', () => {
    expect(() => readGpx(' '.repeat(50_000_001))).toThrow('larger than 50 MB');
    expect(() => readGpx(track(P.repeat(86_401)))).toThrow('more than 86400 points');
    expect(() => readGpx(gpx('<wpt lat="1" lon="2"/>'.repeat(5001)))).toThrow('more than 5000');
  });

  (DATA ? test : test.skip).each([
    'apple-watch-hacc',
    'bike-edge800-trimmed',
    'cerknicko-jezero',
    'hike-laugavegur-garmin',
    'holux-m241-hdop-trimmed',
    'run-forerunner10-trimmed',
    'walk-vito-1hz',
  ])('finds every point and waypoint of %s', name => {
    const file = readFileSync(join(DATA!, 'gpx', `${name}.gpx`), 'utf8');
    const { tracks, waypoints } = readGpx(file);
    expect(tracks.flatMap(each => each.points)).toHaveLength(file.split('<trkpt ').length - 1);
    expect(waypoints).toHaveLength(file.split('<wpt ').length - 1);
  });
});
