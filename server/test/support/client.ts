// Calls the API over real HTTP, as one person or as nobody.
type Headers = Record<string, string>;

export function httpClient(baseUrl: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const answeredJson = text && response.headers.get('content-type')?.includes('json');
    const { status } = response;
    return {
      status,
      headers: response.headers,
      bytes,
      body: answeredJson ? JSON.parse(text) : text,
    };
  }

  const withBody = (method: string) => (path: string, body?: unknown, headers?: Headers) =>
    request(method, path, body, headers);

  return {
    request,
    get: (path: string, headers?: Headers) => request('GET', path, undefined, headers),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withBody('DELETE'),
    upload(bytes: Uint8Array, field = 'file') {
      const form = new FormData();
      form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
      return request('POST', '/media', form);
    },
  };
}

export type Client = ReturnType<typeof httpClient>;

/** The body of an answer that a test's set-up relies on. */
export async function succeeded(call: ReturnType<Client['request']>) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Set-up failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}
