// The seasons and lights that a landscape can be painted in.

export interface Palette {
  /** From overhead down to the horizon. */
  sky: [string, string, string];
  /** From the farthest ridge to the foreground. */
  land: [string, string, string, string, string];
  sun: string;
  /** 0 on the hills, 1 high in the sky. */
  sunHeight: number;
  night?: true;
  snow?: true;
}

// prettier-ignore
export const PALETTES = {
  summerDusk: { sky: ['#3A5783', '#A0929A', '#F6B583'], land: ['#DBA67A', '#B48E62', '#77704A', '#3A4630', '#13221A'], sun: '#FFF3DA', sunHeight: 0.35 },
  summerDay: { sky: ['#5A9FD4', '#ABD0E0', '#EEF0DA'], land: ['#B7CFC2', '#8AB09A', '#55866A', '#2C5843', '#12301F'], sun: '#FFFBE8', sunHeight: 0.9 },
  summerSunrise: { sky: ['#27667F', '#8DB8AE', '#FDDA9E'], land: ['#CBC69C', '#8BAA8E', '#4F8379', '#26565A', '#0E2A31'], sun: '#FFF4D2', sunHeight: 0.15 },
  summerSunset: { sky: ['#37346A', '#B96379', '#FDAE68'], land: ['#E4906F', '#B2646B', '#76445F', '#412C49', '#1A1529'], sun: '#FFEBC2', sunHeight: 0.1 },
  springDawn: { sky: ['#7595C8', '#E3BFC8', '#FDE2BC'], land: ['#D0C3C3', '#A3B4A1', '#6E9672', '#3B6648', '#183426'], sun: '#FFF7E4', sunHeight: 0.25 },
  springMorning: { sky: ['#6FB2C2', '#C6E2D8', '#F8F3CF'], land: ['#C7DDBE', '#A0C590', '#68A066', '#356E47', '#153A29'], sun: '#FFFDEB', sunHeight: 0.65 },
  autumnEvening: { sky: ['#8274A6', '#D8A9A0', '#FAD59C'], land: ['#E2BB8B', '#C9945A', '#A25B2E', '#68301A', '#31160F'], sun: '#FFF5DC', sunHeight: 0.4 },
  autumnDay: { sky: ['#4E93C2', '#B4D1D6', '#F8E6BA'], land: ['#D6C9A6', '#D5A456', '#BF6A2F', '#7C3A20', '#351D10'], sun: '#FFF9E2', sunHeight: 0.8 },
  winterMorning: { sky: ['#6485BA', '#C2C8E1', '#FCE2CF'], land: ['#D9D7E8', '#B2BEDA', '#8098BC', '#455E85', '#1A2B45'], sun: '#FFF6EA', sunHeight: 0.3, snow: true },
  night: { sky: ['#0B1433', '#1E3765', '#5679A0'], land: ['#44658A', '#314E70', '#213A56', '#14273C', '#091420'], sun: '#F3F0DC', sunHeight: 0.75, night: true },
} satisfies Record<string, Palette>;

export type PaletteName = keyof typeof PALETTES;

const channels = (hex: string) => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));
const toHex = (value: number) => Math.round(value).toString(16).padStart(2, '0');

export function mix(from: string, to: string, share: number): string {
  const end = channels(to);
  return `#${channels(from)
    .map((value, i) => toHex(value + (end[i] - value) * share))
    .join('')}`;
}

export const fade = (colour: string, opacity: number): string => colour + toHex(opacity * 255);

/** The colour of land at a nearness from 0 (the horizon) to 1 (underfoot). */
export function landColour({ land }: Palette, nearness: number): string {
  const position = Math.max(0, Math.min(1, nearness)) * (land.length - 1);
  const step = Math.min(land.length - 2, Math.floor(position));
  return mix(land[step], land[step + 1], position - step);
}
