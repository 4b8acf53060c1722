import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { FormScreen } from './FormScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const form = { id: 'form-1', title: 'Trial', active: true, publicUrl: 'http://api.test/f/trial', submissionCount: 1 };
const submission = {
  id: 'submission-1',
  customerId: 'customer-1',
  name: 'Sofia Reyes',
  phone: '+65 8555 0163',
  answers: [{ label: 'Level', value: 'Beginner' }],
  guestCount: 0,
  hasConsented: false,
  sessionId: null,
  createdAt: '2027-01-12T02:00:00Z',
};

async function renderForm() {
  const result = await renderScreen(FormScreen, {
    params: { formId: 'form-1' },
    responses: { 'GET /forms/form-1': form, 'GET /forms/form-1/submissions': createPage([submission]) },
  });
  await screen.findByText('Sofia Reyes');
  return result;
}

test('shows the answers and the consent of a submission', async () => {
  await renderForm();

  expect(screen.getAllByText(/^(Level|Beginner|No WhatsApp consent)$/)).toHaveLength(3);
});

test('copies the link', async () => {
  const { user } = await renderForm();

  await user.press(screen.getByRole('button', { name: 'Copy link' }));

  await screen.findByText('Link copied');
  expect(setStringAsync).toHaveBeenCalledWith(form.publicUrl);
});

test('reports a failed copy', async () => {
  const { user } = await renderForm();
  setStringAsync.mockRejectedValueOnce(new Error('The clipboard is unavailable'));

  await user.press(screen.getByRole('button', { name: 'Copy link' }));

  expect(await screen.findByText("Couldn't copy. Try again.")).toBeVisible();
});

test('opens the link in the browser', async () => {
  const { user } = await renderForm();

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(openBrowserAsync).toHaveBeenCalledWith(form.publicUrl);
});
