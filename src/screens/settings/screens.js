import { AiVoiceScreen } from './AiVoiceScreen';
import { CannedResponseEditorScreen } from './CannedResponseEditorScreen';
import { CannedResponsesScreen } from './CannedResponsesScreen';

export const settingsScreens = {
  AiVoice: { component: AiVoiceScreen, path: 'settings/ai-voice' },
  CannedResponses: { component: CannedResponsesScreen, path: 'settings/saved-replies' },
  CannedResponseEditor: { component: CannedResponseEditorScreen },
};
