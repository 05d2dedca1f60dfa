// A visit as one web page that holds its own pictures. It runs no script and requests nothing.
import type { Language } from '../model';
import { markupText } from './text';

export interface PageSight<Picture> {
  title: string;
  details: string;
  note: string;
  pin: number | null;
  link: { url: string; label: string } | null;
  photos: Picture[];
}

export interface VisitPage<Picture> {
  language: Language;
  title: string;
  subtitle: string;
  note: string;
  brand: string;
  map: { picture: Picture; label: string } | null;
  figures: { value: string; label: string }[];
  profile: { heights: number[]; label: string } | null;
  trails: { heading: string; names: string[] };
  seen: { heading: string; sights: PageSight<Picture>[] };
}

const STYLE = `
*{box-sizing:border-box}body{margin:0;background:#1A1E16;color:#E8DFD0;font:17px/1.5 -apple-system,Roboto,"Segoe UI",sans-serif;overflow-wrap:anywhere}
main{max-width:820px;margin:auto;padding:32px 16px}h1{margin:0;color:#C4A882;font-size:clamp(28px,6vw,46px);line-height:1.15}
h2{margin:32px 0 10px;color:#C4A882;font-size:14px;letter-spacing:.09em;text-transform:uppercase}h3{margin:0;font-size:19px}
p{margin:6px 0;white-space:pre-line}a{color:#8FC1E3}img,svg{display:block;width:100%}.quiet,dt,footer{color:#B9AE9F}
section,article{margin:16px 0;background:#2A2F22;border:1px solid #3D3428;border-radius:12px;overflow:hidden}
dl{display:flex;flex-wrap:wrap;gap:10px clamp(18px,5vw,48px);margin:0;padding:16px}dl div{display:flex;flex-direction:column-reverse}
dt{font-size:12px;letter-spacing:.07em;text-transform:uppercase}dd{margin:0;color:#C4A882;font-size:clamp(21px,5vw,30px);font-weight:700;line-height:1.2}
ul{display:flex;flex-wrap:wrap;gap:8px;margin:0;padding:0;list-style:none}li{padding:4px 14px;border:1px solid #9C8A6E;border-radius:99px}
article div{padding:14px 16px}article img{max-height:85vh;object-fit:contain;background:#12150F}img+img{margin-top:3px}
b{display:inline-block;min-width:28px;margin-right:8px;border-radius:99px;background:#4A6741;color:#fff;font-size:15px;line-height:28px;text-align:center}
footer{margin-top:32px;font-size:14px;text-align:center}`;

const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** A flat walk must not look like a mountain. */
const RELIEF_MIN_M = 60;

/** Heights as shares from 0 to 1 of a chart's own height. */
export function reliefOf(heights: readonly number[]): number[] {
  const low = Math.min(...heights);
  const relief = Math.max(RELIEF_MIN_M, Math.max(...heights) - low);
  return heights.map(height => (height - low) / relief);
}

function profileChart({ heights, label }: { heights: number[]; label: string }) {
  const ridge = reliefOf(heights)
    .map((share, index) => `${index},${(80 - 76 * share).toFixed(1)}`)
    .join(' ');
  const right = heights.length - 1;
  return (
    `<svg role="img" aria-label="${markupText(label)}" height="110" viewBox="0 0 ${right} 100" preserveAspectRatio="none">` +
    `<polygon points="0,100 ${ridge} ${right},100" fill="#4A6741"/>` +
    `<polyline points="${ridge}" fill="none" stroke="#A3BA8E" stroke-width="2" vector-effect="non-scaling-stroke"/></svg>`
  );
}

const tag = (name: string, text: string, attributes = '') =>
  text && `<${name}${attributes}>${markupText(text)}</${name}>`;

/** The page in order, as text and the pictures whose base64 JPEG goes between, so that no caller holds them all at once. */
export function visitPageParts<Picture>(page: VisitPage<Picture>): (string | { picture: Picture })[] {
  const image = (picture: Picture, alt: string) => [
    `<img alt="${markupText(alt)}" src="data:image/jpeg;base64,`,
    { picture },
    '">',
  ];
  const figures = page.figures.map(({ label, value }) => `<div>${tag('dt', label)}${tag('dd', value)}</div>`).join('');
  const trails = page.trails.names.map(name => tag('li', name)).join('');
  const sights = page.seen.sights.flatMap(({ title, details, note, pin, link, photos }) => [
    '<article>',
    ...photos.flatMap(photo => image(photo, title)),
    `<div><h3>${pin ? `<b>${pin}</b>` : ''}${markupText(title)}</h3>${tag('p', details, ' class="quiet"')}${tag('p', note)}`,
    `${link ? tag('a', link.label, ` rel="noreferrer" href="${markupText(link.url)}"`) : ''}</div></article>\n`,
  ]);
  return [
    `<!doctype html>\n<html lang="${page.language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}"><meta name="viewport" content="width=device-width,initial-scale=1">`,
    `${tag('title', page.title)}<style>${STYLE}</style></head><body><main>\n`,
    `${tag('h1', page.title)}${tag('p', page.subtitle, ' class="quiet"')}${tag('p', page.note)}<section>`,
    ...(page.map ? image(page.map.picture, page.map.label) : []),
    `${figures && `<dl>${figures}</dl>`}${page.profile ? profileChart(page.profile) : ''}</section>\n`,
    trails && `${tag('h2', page.trails.heading)}<ul>${trails}</ul>\n`,
    sights.length ? tag('h2', page.seen.heading) : '',
    ...sights,
    `${tag('footer', page.brand)}</main></body></html>\n`,
  ];
}
