import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { createPage } from '../../testing/team';
import { TeamScreen } from './TeamScreen';

const INVITATION = { id: 'invitation-1', email: 'lee@test.example', role: 'admin', expiresAt: '2027-01-01T00:00:00Z' };

function renderTeam({ responses, ...options } = {}) {
  return renderScreen(TeamScreen, {
    responses: { 'GET /invitations': createPage([INVITATION]), ...responses },
    ...options,
  });
}

test('explains that an invited email is already on the team', async () => {
  const { user } = await renderTeam({ responses: { 'POST /invitations': createErrorResponse(409, 'already_member') } });
  await user.press(screen.getByRole('button', { name: 'Invite a teammate' }));
  await user.paste(screen.getByLabelText('Email'), 'noor@test.example');

  await user.press(screen.getByRole('button', { name: 'Send invitation' }));

  expect(await screen.findByText(/already on the team/)).toBeVisible();
});

test('resends an expired invitation with its role', async () => {
  const { api, user } = await renderTeam({ responses: { 'POST /invitations': INVITATION } });
  await user.press(await screen.findByText('Expired'));

  await user.press(screen.getByRole('button', { name: 'Resend invitation' }));

  await screen.findByText('Invitation sent again');
  expect(api.listRequests('POST /invitations')[0].body).toEqual({ email: 'lee@test.example', role: 'admin' });
});

test('lists the affected sessions before removing a member', async () => {
  const sessions = createPage([{ title: 'Barre', start: '2027-01-15T01:30:00Z' }]);
  const { user } = await renderTeam({ responses: { 'GET /members/member-staff/sessions': sessions } });
  await user.press(screen.getByRole('button', { name: 'Noor Aziz' }));

  await user.press(screen.getByRole('button', { name: 'Remove from team' }));

  expect(await screen.findByText(/Barre, Fri 15 Jan, 9:30/)).toBeOnTheScreen();
});

test('does not offer an admin to transfer ownership', async () => {
  const { user } = await renderTeam({ role: 'admin' });

  await user.press(screen.getByRole('button', { name: 'Noor Aziz' }));

  expect(screen.getByRole('button', { name: 'Remove from team' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Make owner' })).toBeNull();
});
