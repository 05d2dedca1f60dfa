// Removes what a JPEG says about itself. WebKit's canvas adds EXIF and IPTC blocks to the pictures that it encodes.

const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;

/** APP0 (JFIF), APP2 (the colour profile) and APP14 (the colour transform) are needed to show the picture. */
const isMetadata = (marker: number) =>
  marker === COMMENT || (marker >= 0xe1 && marker <= 0xef && marker !== 0xe2 && marker !== 0xee);

/** For an encoder's own output: a camera's file also needs turning upright, and may hold more after its scan. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
  const clean = new Uint8Array(jpeg.length);
  clean.set(jpeg.subarray(0, 2));
  let length = 2;
  let at = 2;
  while (jpeg[at] === 0xff && jpeg[at + 1] !== START_OF_SCAN) {
    const end = at + 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
    if (!isMetadata(jpeg[at + 1])) {
      clean.set(jpeg.subarray(at, end), length);
      length += end - at;
    }
    at = end;
  }
  clean.set(jpeg.subarray(at), length);
  return clean.subarray(0, length + jpeg.length - at);
}
