// A canvas to paint on, and the JPEG that comes of it.
import { withoutMetadata } from '@guide/core/formats';
import { fromByteArray, toByteArray } from 'base64-js';
import type { EncodedPicture } from '../../src/services/studio/studioProtocol';

export type Pen = CanvasRenderingContext2D;

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

const JPEG_QUALITY = 0.88;

export async function paintJpeg(width: number, height: number, paint: (pen: Pen) => unknown): Promise<EncodedPicture> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    // Drawn once and read back at once, which is quicker in memory than on the GPU.
    const pen = canvas.getContext('2d', { willReadFrequently: true });
    if (!pen) throw new Error('There is not enough memory to draw the picture.');
    Object.assign(pen, { imageSmoothingQuality: 'high', lineJoin: 'round', lineCap: 'round', fillStyle: '#FFFFFF' });
    pen.fillRect(0, 0, width, height);
    await paint(pen);
    const jpeg = toByteArray(canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]);
    return { base64: fromByteArray(withoutMetadata(jpeg)), width, height };
  } finally {
    // WebKit caps the memory of all canvases together, and frees one only when it is collected or emptied.
    canvas.width = canvas.height = 0;
  }
}

export function fill(pen: Pen, { x, y, width, height }: Frame, ink: string | CanvasGradient) {
  pen.fillStyle = ink;
  pen.fillRect(x, y, width, height);
}

export function fade(pen: Pen, top: number, bottom: number, inks: string[]): CanvasGradient {
  const gradient = pen.createLinearGradient(0, top, 0, bottom);
  inks.forEach((ink, index) => gradient.addColorStop(index / (inks.length - 1), ink));
  return gradient;
}

export function disc(pen: Pen, x: number, y: number, radius: number, ink: string) {
  pen.beginPath();
  pen.arc(x, y, radius, 0, 2 * Math.PI);
  pen.fillStyle = ink;
  pen.fill();
}

export function clipTo(pen: Pen, { x, y, width, height }: Frame) {
  pen.beginPath();
  pen.rect(x, y, width, height);
  pen.clip();
}
