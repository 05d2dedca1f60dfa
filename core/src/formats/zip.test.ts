import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { finish } from './work';
import { openZip } from './zipReader';
import { zipWriter } from './zipWriter';

function zipOf(contents) {
  const zip = zipWriter(Date.UTC(2027, 0, 9));
  return Buffer.concat([...contents.map((content, i) => finish(zip.adding(`f${i}`, content))), zip.end()]);
}
const open = bytes => openZip(async ({ start, length }) => bytes.subarray(start, start + length), bytes.length);

test('any entries read back the same, by this reader and by another', async () => {
  const long = fc.tuple(fc.string({ unit: 'grapheme' }), fc.nat(9000)).map(([text, times]) => `a${text.repeat(times)}`);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(long, fc.uint8Array()), { maxLength: 3 }), async contents => {
      const bytes = zipOf(contents);
      for (const [i, content] of contents.entries()) {
        expect(Buffer.from(content).equals(await (await open(bytes)).bytesOf(`f${i}`))).toBe(true);
        expect(Buffer.from(content).equals(unzipSync(bytes)[`f${i}`])).toBe(true);
      }
    }),
    { seed: 7, numRuns: 25 },
  );
});

test("a photo that holds the zip's own markers survives", async () => {
  const photo = Buffer.from('ffd8504b0708504b0304504b0102504b0506ffd9'.repeat(9000), 'hex');
  expect(photo.equals(await (await open(zipOf([photo]))).bytesOf('f0'))).toBe(true);
});

test('reads a zip that another program packed again', async () => {
  const zip = await open(zipSync({ a: [Uint8Array.of(1, 2), { level: 0 }] }));
  expect([...(await zip.bytesOf('a'))]).toEqual([1, 2]);
});

test('a changed byte and a cut-off file are each named', async () => {
  const bytes = zipOf([new Uint8Array(500)]);
  await expect(open(bytes.subarray(0, 400))).rejects.toMatchObject({ code: 'cutShort' });
  bytes[200] = 1;
  await expect((await open(bytes)).bytesOf('f0')).rejects.toMatchObject({
    code: 'archiveDamaged',
    details: { entry: 'f0' },
  });
});
