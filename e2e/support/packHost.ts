import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { readPackFile } from '../../dev/packs';
import { createCertificate } from '../../functions/test/appleSigning';

/**
 * Serves the sample packs on loopback and records each request. The client accepts only HTTPS, so
 * the browser needs `ignoreHTTPSErrors` for the self-signed certificate.
 */
export async function startPackHost(appOrigin) {
  const { privateKey, der } = createCertificate('127.0.0.1', [{ extname: 'basicConstraints' }]);
  const requests = [];
  const server = createServer(
    { key: privateKey, cert: new X509Certificate(der).toString() },
    async (request, response) => {
      const { method, url, headers } = request;
      requests.push({ method, url, headers, body: await readText(request) });
      const fileText = readPackFile(url.slice(1));
      response.writeHead(fileText === null ? 404 : 200, {
        'Access-Control-Allow-Origin': appOrigin,
        // A client that accepted credentials would return this cookie.
        'Access-Control-Allow-Credentials': 'true',
        'Set-Cookie': 'visitor=1; Path=/; Secure; SameSite=None',
      });
      response.end(fileText);
    },
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `https://127.0.0.1:${server.address().port}`,
    requests,
    stopServer: () => server.close().closeAllConnections(),
  };
}
