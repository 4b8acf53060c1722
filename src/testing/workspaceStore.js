import { createDeviceStore } from '../redux/deviceStore';
import { signedIn } from '../redux/slices/auth';
import { createWorkspaceStore } from '../redux/workspaceStore';
import { installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { workspace } from './team';

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Opens a signed-in workspace store on the stored state, without rendering. Opening it again is a restart. */
export async function openWorkspaceStore(responses) {
  const api = installFakeApi(responses);
  const services = createFakeServices();
  const { store: deviceStore } = createDeviceStore(services);
  const scope = createWorkspaceStore({ deviceStore, services, userId: 'user-1', workspaceId: workspace.id });
  await flushPromises();
  deviceStore.dispatch(signedIn({ user: { id: 'user-1' }, workspaces: [workspace], refreshToken: 'refresh-token' }));
  return { ...scope, api, deviceStore, services };
}
