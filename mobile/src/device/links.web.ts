// Leaving the page. Links into the app arrive through the address bar, which the navigator reads itself.
import type { Links } from './links.types';
import { urlDialect } from './urlDialect';
import { directionsUrl, isOpenable } from './urls';

export const links: Links = {
  async open(url) {
    if (!isOpenable(url)) return false;
    if (/^http/i.test(url)) window.open(url, '_blank', 'noopener,noreferrer');
    else window.open(url, '_self');
    return true;
  },
  openSettings: async () => false,
  openLocationSettings: async () => false,
  openDirections: (to, name) => links.open(directionsUrl(urlDialect, to, name)),
  initial: async () => null,
  subscribe: () => () => {},
};
