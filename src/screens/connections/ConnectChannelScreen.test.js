import { screen } from '@testing-library/react-native';
import { createConnection } from '../../testing/connections';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { ConnectChannelScreen } from './ConnectChannelScreen';

const CONNECT_ROUTE = 'POST /meta-logins/login-1/connections';
const mainAccount = { externalAccountId: '201', name: 'Oak Studio', handle: null };
const eastAccount = { externalAccountId: '202', name: 'Oak East', handle: null };

function renderConnect({ accounts = [], resultUrl = 'foyer://meta-login?code=a%2Bb&state=s', responses } = {}) {
  return renderScreen(ConnectChannelScreen, {
    params: { platform: 'messenger' },
    services: { openAuthSession: async () => resultUrl },
    responses: {
      'POST /meta-logins': { authorizationUrl: 'https://meta.example/dialog', returnUrl: 'foyer://meta-login' },
      'POST /meta-logins/results': { loginId: 'login-1', accounts },
      [CONNECT_ROUTE]: createConnection(),
      ...responses,
    },
  });
}

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

test('connects the only shared account without asking', async () => {
  const { api, user } = await renderConnect({ accounts: [mainAccount] });

  await pressButton(user, 'Continue with Meta');

  expect(await screen.findByText('Messenger connected')).toBeVisible();
  expect(api.listRequests('POST /meta-logins/results')[0].body).toEqual({ code: 'a+b', state: 's' });
});

test('connects the chosen one of several accounts', async () => {
  const { api, user } = await renderConnect({ accounts: [mainAccount, eastAccount] });
  await pressButton(user, 'Continue with Meta');

  await user.press(await screen.findByRole('radio', { name: 'Oak East' }));
  await pressButton(user, 'Connect');

  await screen.findByText('Messenger connected');
  expect(api.listRequests(CONNECT_ROUTE)[0].body).toEqual({ externalAccountId: '202' });
});

test.each([null, 'foyer://meta-login?code=&state=s'])(
  'shows no error for the cancelled result %s',
  async (resultUrl) => {
    const { api, user } = await renderConnect({ resultUrl });

    await pressButton(user, 'Continue with Meta');

    await screen.findByRole('button', { name: 'Continue with Meta', busy: false });
    expect(api.listRequests('POST /meta-logins/results')).toHaveLength(0);
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

test('explains a login that shared no account', async () => {
  const { user } = await renderConnect();

  await pressButton(user, 'Continue with Meta');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No account was shared/);
});

test('explains a token of another Meta app and keeps the input', async () => {
  const { user } = await renderConnect({
    responses: { 'POST /connections': createErrorResponse(422, 'meta_app_mismatch') },
  });
  await pressButton(user, 'Advanced: use an access token');
  await user.paste(screen.getByLabelText('Page ID'), '201');
  await user.paste(screen.getByLabelText('Access token'), 'EAA');

  await pressButton(user, 'Connect');

  expect(await screen.findByRole('alert')).toHaveTextContent(/different Meta app/);
  expect(screen.getByLabelText('Page ID')).toHaveDisplayValue('201');
});
