import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useDeviceDispatch } from '../redux/DeviceStoreProvider';
import { signedIn } from '../redux/slices/auth';
import { passwordResetScreens, signInScreens } from '../screens/auth/screens';
import { renderInProviders } from '../testing/renderScreen';
import { createPage, members, workspace } from '../testing/team';
import { createWorkspaceResponses } from '../testing/workspaceResponses';
import { RootNavigator } from './RootNavigator';
import { tabs } from './TabNavigator';
import { workspaceScreens } from './workspaceScreens';

const { Tabs, ...detailScreens } = workspaceScreens;
const SCREENS = { ...signInScreens, ...passwordResetScreens, ...tabs, ...detailScreens };

/** For each route, a text that it shows once it has loaded, and its params. */
const CASES = {
  Account: ['Change password'],
  AiVoice: ['Sample phrases'],
  CannedResponseEditor: ['New saved reply'],
  CannedResponses: ['Directions'],
  Channels: ['front-desk'],
  Code: ['Check your email', { email: members.owner.email }],
  ConnectChannel: ['Continue with Meta', { platform: 'whatsapp' }],
  Connections: ['Connected'],
  Conversation: ['Hi, any slots Friday?', { conversationId: 'conversation-1' }],
  CreateWorkspace: ['Business name'],
  Customer: ['Reformer Basics', { customerId: 'customer-1' }],
  CustomerEditor: ['Instagram username', { customerId: 'customer-1' }],
  CustomerImport: ['Choose a file'],
  CustomerNotices: ['Reminders'],
  CustomerSessions: ['Reformer Basics', { customerId: 'customer-1' }],
  Customers: ['Maya Tan'],
  Form: ['Copy link', { formId: 'form-1' }],
  FormEditor: ['Delete form', { formId: 'form-1' }],
  Forms: ['Trial class'],
  Inbox: ['Maya Tan'],
  Notifications: ['New booking'],
  Password: ['Current password'],
  PasswordReset: ['New password'],
  Preferences: ['Theme'],
  Profile: ['Business details'],
  Roster: ['Time off and extra days'],
  Schedule: ['Reformer Basics'],
  ServiceEditor: ['Retire service', { serviceId: 'reformer' }],
  Services: ['Reformer'],
  Session: ['Maya Tan', { sessionId: 'session-1' }],
  SessionEditor: ['Capacity', { sessionId: 'session-1' }],
  SignIn: ['Welcome to Foyer'],
  Team: ['Noor Aziz'],
  TeamChannel: ['Message 1', { channelId: 'channel-1' }],
  UnreachedCustomers: ['Nobody is left to contact'],
  WorkspaceSettings: ['Delete workspace'],
  Workspaces: ['Oak Studio'],
};

const findScreen = (routeName) => waitFor(() => screen.UNSAFE_getByType(SCREENS[routeName].component));

/** Signs in as the emailed code of "Forgot password?" does, which is the only way to the PasswordReset route. */
function PasswordResetStarter() {
  const dispatch = useDeviceDispatch();
  useEffect(() => {
    const user = { ...members.owner, id: 'user-owner' };
    dispatch(signedIn({ user, workspaces: [workspace], isPasswordReset: true, token: 'a', refreshToken: 'r' }));
  }, [dispatch]);
  return <RootNavigator />;
}

/** Starts the app, opens `routeName` and resolves to the root element of its screen. */
async function openRoute(routeName, params) {
  const responses = createWorkspaceResponses();
  if (routeName in passwordResetScreens) {
    await renderInProviders(<PasswordResetStarter />, { responses });
    return findScreen(routeName);
  }
  const isSignedOut = routeName in signInScreens;
  await renderInProviders(<RootNavigator />, { role: isSignedOut ? null : 'owner', responses });
  const { navigation } = (await findScreen(isSignedOut ? 'SignIn' : 'Inbox')).props;
  await act(async () => navigation.navigate(routeName, params));
  return findScreen(routeName);
}

const listHostElements = (root) => root.findAll((element) => typeof element.type === 'string');

/** A device throws on these strings; the test renderer does not. */
function listStringsOutsideText(root) {
  const isInText = (element) => element !== null && (element.type === 'Text' || isInText(element.parent));
  const containers = root.findAll((element) => !isInText(element));
  return containers.flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

function listUnnamedControls(root) {
  const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick);
  const hasName = (element) =>
    element.props.accessibilityLabel ||
    element.props['aria-label'] ||
    listHostElements(element).some(({ type }) => type === 'Text');
  return listHostElements(root)
    .filter((element) => isControl(element) && !hasName(element))
    .map(({ props }) => props);
}

afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('every registered route has a case', () => {
  expect(Object.keys(CASES).sort()).toEqual(Object.keys(SCREENS).sort());
});

// The setup file fails a test that logs a warning.
test.each(Object.keys(CASES))('%s renders validly for a device and a screen reader', async (routeName) => {
  const [loadedText, params] = CASES[routeName];

  const root = await openRoute(routeName, params);

  await within(root).findByText(loadedText);
  expect(listStringsOutsideText(root)).toEqual([]);
  expect(listUnnamedControls(root)).toEqual([]);
});

test('opens the launch URL, but not again after a workspace switch', async () => {
  Linking.getInitialURL.mockResolvedValue('foyer://workspaces');
  const otherWorkspace = { id: 'workspace-2', name: 'Elm Studio', role: 'owner' };
  const responses = { ...createWorkspaceResponses(), 'GET /workspaces': createPage([otherWorkspace]) };
  const { user } = await renderInProviders(<RootNavigator />, { responses });

  await user.press(await screen.findByRole('button', { name: /Elm Studio/ }));

  expect(await screen.findByRole('button', { name: /^Maya Tan, WhatsApp/ })).toBeVisible();
});
