export async function postJson(url, body, requestOptions = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    ...requestOptions,
  });
  return { status: response.status, body: await response.json() };
}

export function createActiveResponse(productId, expiryTime = null) {
  const expiresAt = expiryTime && new Date(expiryTime).toISOString();
  return { status: 200, body: { productId, active: true, expiresAt } };
}

export function createInactiveResponse(productId) {
  return { status: 200, body: { productId, active: false, expiresAt: null } };
}

export const REFUSED_RESPONSE = {
  status: 422,
  body: { error: 'refused', field: 'token', message: expect.stringContaining('token') },
};

export const UNAVAILABLE_RESPONSE = {
  status: 503,
  body: { error: 'unavailable', message: expect.any(String) },
};
