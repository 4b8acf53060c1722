import { SessionEditorScreen } from './SessionEditorScreen';
import { SessionScreen } from './SessionScreen';

export const scheduleScreens = {
  Session: { component: SessionScreen, path: 'sessions/:sessionId' },
  SessionEditor: { component: SessionEditorScreen, path: 'session-editor' },
};
