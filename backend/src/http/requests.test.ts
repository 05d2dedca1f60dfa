import { networkOf } from './requests';

test('every address of one subscriber counts as one network, however it is written', () => {
  const networks = (...ips) => new Set(ips.map(ip => networkOf({ ip }))).size;
  expect(networks('2001:db8:0:1::1', '2001:DB8:0000:1:ffff:2:3:4', '2001:db8::1:0:0:0:9')).toBe(1);
  expect(networks('192.0.2.7', '::ffff:192.0.2.7')).toBe(1);
  expect(networks('2001:db8:0:1::1', '2001:db8:0:2::1', '192.0.2.7', '192.0.2.8', 'unknown')).toBe(5);
});
