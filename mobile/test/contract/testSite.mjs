// The few addresses that the contract suite downloads from and uploads to.

export function testSite(request, response) {
  if (request.url === '/hello' || request.url === '/health') response.end('hello');
  else if (request.url === '/echo') request.pipe(response);
  else if (request.url === '/slow') response.write('the start');
  else if (request.url === '/cut')
    response.writeHead(200, { 'content-length': 99 }).write('a', () => response.destroy());
  else response.writeHead(404).end('not here');
}
