import { once } from 'node:events';
import express from 'express';
import { postJson } from './httpClient';
import { getLogText } from './logCapture';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

async function startServer(...middleware) {
  const server = express()
    .use(...middleware)
    .listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

/** A route value for which the stub accepts the request and never responds. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');
/** A route value for which the stub closes the socket. */
export const CONNECTION_RESET = Symbol('CONNECTION_RESET');

/** `routes` maps "METHOD /path" to `[status, body]`; any other request gets 501. */
export async function startStoreStub(routes) {
  const requests = [];
  const url = await startServer((request, response) => {
    const route = `${request.method} ${request.path}`;
    requests.push({ route, authorization: request.headers.authorization });
    const reply = routes[route] ?? [501, {}];
    if (reply === CONNECTION_RESET) request.socket.destroy();
    else if (reply !== NO_RESPONSE) response.status(reply[0]).send(reply[1]);
  });
  return { url, requests, getRoutes: () => requests.map(({ route }) => route) };
}

/** Serves the function as Cloud Functions does. Every call also asserts that no token leaks. */
export async function callFunction(httpsFunction, request) {
  const parseJson = express.json({
    verify: (httpRequest, _response, rawBody) => Object.assign(httpRequest, { rawBody }),
  });
  const response = await postJson(await startServer(parseJson, httpsFunction), request);
  expect(getLogText() + JSON.stringify(response)).not.toContain(request.token);
  return response;
}
