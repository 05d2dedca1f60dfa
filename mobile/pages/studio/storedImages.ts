// The app's files as images. They come as data, because a file:// image would taint the canvas.

export class UnreadableImage extends Error {}

export type LoadImage = (path: string, url?: string) => Promise<HTMLImageElement>;

const decode = (base64: string | null) =>
  new Promise<HTMLImageElement>((resolve, reject) => {
    if (!base64) return reject(new UnreadableImage());
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new UnreadableImage());
    // Browsers take an image's format from its bytes, whatever type is named here.
    image.src = `data:image/jpeg;base64,${base64}`;
  });

export function imageSource(askFor: (path: string, url?: string) => void) {
  const waiting = new Map<string, ((base64: string | null) => void)[]>();
  const load: LoadImage = (path, url) =>
    new Promise<string | null>(resolve => {
      const others = waiting.get(path) ?? [];
      waiting.set(path, [...others, resolve]);
      if (others.length === 0) askFor(path, url);
    }).then(decode);

  function arrived(path: string, base64: string | null) {
    for (const resolve of waiting.get(path) ?? []) resolve(base64);
    waiting.delete(path);
  }
  return { load, arrived };
}
