import { configureStore } from '@reduxjs/toolkit';
import { createErrorResponse, installFakeApi, NETWORK_FAILURE } from '../../testing/fakeApi';
import { authSlice, signedIn } from '../slices/auth';
import { networkSlice } from '../slices/network';
import { tokensSlice } from '../slices/tokens';
import { createHttpClient } from './httpClient';

const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

function createLogin(userId, token) {
  return signedIn({
    user: { id: userId },
    workspaces: [{ id: 'workspace-1' }],
    token,
    refreshToken: `refresh-${userId}`,
  });
}

function createClient(responses) {
  const api = installFakeApi({
    'GET /me': ({ headers }) => (headers.Authorization === 'Bearer fresh' ? { name: 'Jo' } : UNAUTHORIZED),
    'POST /auth/refresh': { token: 'fresh' },
    ...responses,
  });
  const deviceStore = configureStore({
    reducer: { auth: authSlice.reducer, network: networkSlice.reducer, tokens: tokensSlice.reducer },
  });
  deviceStore.dispatch(createLogin('user-1', 'expired'));
  const onAccessLost = jest.fn();
  const client = createHttpClient({ deviceStore, userId: 'user-1', workspaceId: 'workspace-1', onAccessLost });
  return { api, deviceStore, onAccessLost, getMember: () => client.sendRequest({ url: '/me' }) };
}

test('concurrent requests with an expired token share one refresh and succeed', async () => {
  const { api, getMember } = createClient();

  const results = await Promise.all([getMember(), getMember()]);

  expect(results).toEqual([{ data: { name: 'Jo' } }, { data: { name: 'Jo' } }]);
  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs the user out without erasing the workspace storage', async () => {
  const { deviceStore, getMember, onAccessLost } = createClient({ 'POST /auth/refresh': UNAUTHORIZED });

  await getMember();

  expect(deviceStore.getState().auth.user).toBeNull();
  expect(onAccessLost).not.toHaveBeenCalled();
});

test('a network failure during the refresh keeps the user signed in', async () => {
  const { deviceStore, getMember } = createClient({ 'POST /auth/refresh': NETWORK_FAILURE });

  await getMember();

  expect(deviceStore.getState().auth.user).toEqual({ id: 'user-1' });
});

test('losing access to the workspace erases its storage and opens the chooser', async () => {
  const { deviceStore, getMember, onAccessLost } = createClient({
    'GET /me': createErrorResponse(404, 'workspace_not_found'),
  });

  await getMember();

  expect(deviceStore.getState().auth.workspaceId).toBeNull();
  expect(onAccessLost).toHaveBeenCalled();
});

test("a previous user's client neither uses nor ends the next user's sign-in", async () => {
  const { deviceStore, getMember } = createClient({ 'POST /auth/refresh': UNAUTHORIZED });
  deviceStore.dispatch(createLogin('user-2', 'fresh'));

  const { error } = await getMember();

  expect(error.status).toBe(401);
  expect(deviceStore.getState().auth.user).toEqual({ id: 'user-2' });
});
