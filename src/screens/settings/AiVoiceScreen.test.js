import { screen } from '@testing-library/react-native';
import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { AiVoiceScreen } from './AiVoiceScreen';

const VOICE = { tone: 'Warm.', samplePhrases: '', isDraftConfigured: true, version: 1 };

async function savePhrases(samplePhrases, responses) {
  const result = await renderScreen(AiVoiceScreen, { responses: { 'GET /ai-voice': VOICE, ...responses } });
  await result.user.paste(await screen.findByLabelText('Sample phrases'), samplePhrases);
  await result.user.press(screen.getByRole('button', { name: 'Save' }));
  return result;
}

test('saves the tone and the sample phrases', async () => {
  const { api } = await savePhrases('See you soon!', { 'PUT /ai-voice': VOICE });

  await screen.findByText('AI voice saved');
  expect(api.listRequests('PUT /ai-voice')[0].body).toEqual({
    tone: 'Warm.',
    samplePhrases: 'See you soon!',
    version: 1,
  });
});

test('refuses more than 1,000 characters across both fields', async () => {
  const { api } = await savePhrases('a'.repeat(996));

  await screen.findByText('Keep the tone and phrases to 1,000 characters together');
  expect(api.listRequests('PUT /ai-voice')).toEqual([]);
});

test('keeps the typed text when saving fails', async () => {
  await savePhrases('See you soon!', { 'PUT /ai-voice': NETWORK_FAILURE });

  await screen.findByText(/Can't reach Foyer/);
  expect(screen.getByLabelText('Sample phrases')).toHaveDisplayValue('See you soon!');
});

test("shows a colleague's change after a conflict and a reload", async () => {
  const { api, user } = await savePhrases('Hi!', { 'PUT /ai-voice': createErrorResponse(409, 'version_conflict') });
  api.responses['GET /ai-voice'] = { ...VOICE, tone: 'Formal.', version: 2 };

  await user.press(await screen.findByRole('button', { name: 'Reload' }));

  expect(await screen.findByDisplayValue('Formal.')).toBeVisible();
  expect(screen.getByLabelText('Sample phrases')).toHaveDisplayValue('Hi!');
});

test('says when the server has no draft provider', async () => {
  await renderScreen(AiVoiceScreen, { responses: { 'GET /ai-voice': { ...VOICE, isDraftConfigured: false } } });

  expect(await screen.findByText(/AI drafts aren't set up yet/)).toBeOnTheScreen();
});
