import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { CodeScreen } from './CodeScreen';

test('clears a wrong code and its error when a new code is sent', async () => {
  const responses = {
    'POST /auth/code/verify': createErrorResponse(401, 'wrong_code'),
    'POST /auth/code/request': null,
  };
  const { user } = await renderScreen(CodeScreen, { params: { email: 'jo@test.example' }, responses });
  for (const cell of screen.getAllByLabelText('Code digit')) {
    await user.paste(cell, '1');
  }
  await screen.findByText(/wrong code/);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText('New code sent');
  expect(screen.queryAllByDisplayValue('1')).toEqual([]);
  expect(screen.queryByText(/wrong code/)).toBeNull();
});
