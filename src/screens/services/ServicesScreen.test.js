import { screen } from '@testing-library/react-native';
import { NETWORK_FAILURE } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { ServicesScreen } from './ServicesScreen';

const service = {
  id: 'service-1',
  name: 'Barre',
  durationMin: 45,
  colour: '#F472B6',
  isPublic: true,
  isRetired: false,
};

function renderServices(services) {
  return renderScreen(ServicesScreen, { responses: { 'GET /services': createPage(services) } });
}

test('offers to add the first service', async () => {
  const { user, navigations } = await renderServices([]);

  await user.press(await screen.findByRole('button', { name: 'Add a service' }));

  expect(navigations).toEqual([{ name: 'ServiceEditor', params: {} }]);
});

test('lists a retired service apart from the public ones', async () => {
  await renderServices([{ ...service, isRetired: true }]);

  expect(await screen.findByRole('heading', { name: 'Retired' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Public' })).toBeNull();
});

test('opens the editor of a service', async () => {
  const { user, navigations } = await renderServices([service]);

  await user.press(await screen.findByRole('button', { name: /Barre/ }));

  expect(navigations).toEqual([{ name: 'ServiceEditor', params: { serviceId: service.id } }]);
});

test('loads again on Retry', async () => {
  const { api, user } = await renderScreen(ServicesScreen, { responses: { 'GET /services': NETWORK_FAILURE } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.responses['GET /services'] = createPage([service]);

  await user.press(retryButton);

  expect(await screen.findByText('Barre')).toBeVisible();
});
