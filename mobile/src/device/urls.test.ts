import { hostOf } from './urls';

test.each(['https://parks.example/book', 'https://a@b@parks.example:8443?x', 'https://other.example\\@parks.example/'])(
  'the host shown for %s is the one that a browser goes to',
  url => expect(hostOf(url)).toBe(new (require('node:url').URL)(url).host),
);
