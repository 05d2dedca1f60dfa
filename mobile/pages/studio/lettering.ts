// Setting, wrapping and fitting text on a canvas, in the system's font.
import type { Pen } from './surface';

const FAMILY = '-apple-system, Roboto, "Segoe UI", system-ui, sans-serif';

export function setFont(pen: Pen, size: number, weight = 400) {
  pen.font = `${weight} ${size}px ${FAMILY}`;
}

export const widthOf = (pen: Pen, text: string) => pen.measureText(text).width;

export function write(pen: Pen, text: string, x: number, y: number, ink: string, align: CanvasTextAlign = 'left') {
  Object.assign(pen, { fillStyle: ink, textAlign: align, textBaseline: 'middle' });
  pen.fillText(text, x, y);
}

/** Breaks at spaces, and inside a word only when it is wider than a line. */
export function wrap(pen: Pen, text: string, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(/[ \t\r\n]+/).filter(Boolean)) {
    const pieces = widthOf(pen, word) > width ? [...word] : [word];
    pieces.forEach((piece, index) => {
      const longer = line + (line && index === 0 ? ' ' : '') + piece;
      if (line && widthOf(pen, longer) > width) {
        lines.push(line.replace(/ ·$/, ''));
        line = piece === '·' ? '' : piece;
      } else line = longer;
    });
  }
  return line ? [...lines, line] : lines;
}

/** Joins the words of each dot-separated detail that fits a line, so that a date is not broken in two. */
export const keepDetailsWhole = (pen: Pen, text: string, width: number) =>
  text
    .split(' · ')
    .map(detail => (widthOf(pen, detail) <= width ? detail.replace(/ /g, '\u00A0') : detail))
    .join(' · ');

export interface Paragraph {
  lines: string[];
  size: number;
  weight: number;
  lineHeight: number;
  height: number;
}

interface Fit {
  width: number;
  /** Tried in order until the text fits. At the last it is cut short. */
  sizes: number[];
  linesMax: number;
  weight?: number;
}

export function fitParagraph(pen: Pen, text: string, { width, sizes, linesMax, weight = 400 }: Fit): Paragraph {
  let lines: string[] = [];
  let size = 0;
  for (size of sizes) {
    setFont(pen, size, weight);
    lines = wrap(pen, text, width);
    if (lines.length <= linesMax) break;
  }
  if (lines.length > linesMax) {
    const last = [...lines[linesMax - 1]];
    while (last.length > 0 && widthOf(pen, `${last.join('')}…`) > width) last.pop();
    lines = [...lines.slice(0, linesMax - 1), `${last.join('').trimEnd()}…`];
  }
  const lineHeight = Math.round(size * (weight > 400 ? 1.16 : 1.34));
  return { lines, size, weight, lineHeight, height: lines.length * lineHeight };
}

export function writeParagraph(pen: Pen, paragraph: Paragraph, x: number, top: number, ink: string) {
  setFont(pen, paragraph.size, paragraph.weight);
  paragraph.lines.forEach((line, index) => write(pen, line, x, top + (index + 0.5) * paragraph.lineHeight, ink));
}
