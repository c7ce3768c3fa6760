import supertest from 'supertest';

/** Calls as one person, or as nobody: `await ana.post('/path', body).expect(201)`. */
export function caller(url: string, accessToken?: () => string) {
  const call =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) => {
      const request = supertest(url)[method](path);
      if (accessToken) request.auth(accessToken(), { type: 'bearer' });
      return body ? request.send(body) : request;
    };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}
