import { screen } from '@testing-library/react-native';
import { renderInProviders } from '../testing/renderScreen';
import { ErrorState } from './ErrorState';

test('reports a link with a malformed id as not found', async () => {
  const error = { status: 422, code: 'validation_failed', fieldErrors: { customer_id: 'invalid UUID' } };

  await renderInProviders(<ErrorState error={error} subject="this customer" />);

  expect(await screen.findByText("Can't find this customer")).toBeVisible();
});
