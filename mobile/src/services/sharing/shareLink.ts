// Shares a link that opens a park, trail or event in the app or the browser.
import { serverAddress } from '../serverClient';
import { shareOut } from './shareOut';

export interface LinkTarget {
  kind: 'park' | 'trail' | 'event';
  id: string;
  title: string;
}

export const linkTo = (kind: LinkTarget['kind'], id: string) => serverAddress(`/${kind}/${encodeURIComponent(id)}`);

export const shareLink = ({ kind, id, title }: LinkTarget) =>
  shareOut({ title, text: `${title}\n${linkTo(kind, id)}` });
