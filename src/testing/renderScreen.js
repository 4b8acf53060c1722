import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { AppProviders } from '../AppProviders';
import { ScreenStack } from '../navigation/ScreenStack';
import { WorkspaceGate } from '../navigation/WorkspaceGate';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { createTeamResponses, members, workspace } from './team';

const EmptyScreen = () => null;

function storeDeviceSlice(name, state) {
  const entries = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return AsyncStorage.setItem(`device.${name}`, JSON.stringify(Object.fromEntries(entries)));
}

/** Renders `element` in the app's providers, signed in with `role` unless it is null. */
export async function renderInProviders(element, { role = 'owner', responses, services: serviceOverrides } = {}) {
  if (role) {
    await storeDeviceSlice('auth', { user: { ...members[role], id: `user-${role}` }, workspaceId: workspace.id });
    await storeDeviceSlice('tokens', { accessToken: 'access-token', refreshToken: 'refresh-token' });
  }
  const api = installFakeApi({ ...(role && createTeamResponses(role)), ...responses });
  const services = { ...createFakeServices(), ...serviceOverrides };
  render(<AppProviders services={services}>{element}</AppProviders>);
  return { api, services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/**
 * Renders one screen on top of an empty one, in a workspace. `background` is an element such as BackgroundSync.
 * Resolves to `{ api, services, user, navigations }`; `navigations` collects the `{ name, params }` it navigates to.
 */
export async function renderScreen(component, { params, background, ...options } = {}) {
  const navigations = [];
  const screens = { Previous: { component: EmptyScreen }, Subject: { component } };
  const initialState = { index: 1, routes: [{ name: 'Previous' }, { name: 'Subject', params }] };
  const result = await renderInProviders(
    <NavigationContainer
      initialState={initialState}
      onUnhandledAction={({ payload }) => navigations.push({ name: payload?.name, params: payload?.params })}
    >
      <WorkspaceGate>
        <RealtimeProvider>
          {background}
          <View testID="workspace-ready" />
          <ScreenStack screens={screens} />
        </RealtimeProvider>
      </WorkspaceGate>
    </NavigationContainer>,
    options,
  );
  await screen.findByTestId('workspace-ready');
  return { ...result, navigations };
}

export function setOnline(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected }));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
