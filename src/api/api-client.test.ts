import axios, { AxiosError, type AxiosResponse } from 'axios';

import { FakeServer, HttpError } from '@/test/fake-server';

import { createApiClient, type ApiClient } from './api-client';

let server: FakeServer;
let api: ApiClient;

beforeEach(() => {
  server = new FakeServer();
  axios.defaults.adapter = server.adapter;
  api = createApiClient('https://api.example.com', 'token');
});

it('escapes path and query parameters', () => {
  const { url } = api.getFileRequest('/firms/{firmId}/documents/export', {
    path: { firmId: '../me' },
    query: { search: '50% & #1' },
  });

  expect(url).toBe('https://api.example.com/firms/..%2Fme/documents/export?search=50%25+%26+%231');
});

it('puts the token of a file request in a header', () => {
  const { headers } = api.getFileRequest('/me', {});

  expect(headers).toEqual({ Authorization: 'Bearer token' });
});

const proxyResponse = { status: 502, headers: {}, data: '<html>' } as AxiosResponse;

it.each([
  [new AxiosError('', AxiosError.ERR_NETWORK), { code: 'network_error', status: undefined }],
  [new AxiosError('', AxiosError.ETIMEDOUT), { code: 'timeout', status: undefined }],
  [
    new AxiosError('', '', undefined, null, proxyResponse),
    { code: 'unexpected_response', status: 502 },
  ],
  [new HttpError(429, 'rate_limited', { retryAfterSeconds: 7 }), { retryAfterSeconds: 7 }],
])('converts failure %# to an ApiError', async (failure, expectedError) => {
  server.setHandler('get', '/me', () => Promise.reject(failure));

  await expect(api.get('/me')).rejects.toMatchObject(expectedError);
});

it('reports the firm of a failed call to error listeners', async () => {
  server.setError('get', '/firms/{firmId}/requests', new HttpError(403, 'membership_required'));
  const listener = jest.fn();
  api.subscribeToErrors(listener);

  await api.get('/firms/{firmId}/requests', { path: { firmId: 'firm-1' } }).catch(() => null);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: 403 }), 'firm-1');
});
