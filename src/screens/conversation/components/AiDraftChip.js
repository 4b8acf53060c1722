import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { useToast } from '../../../components/Toast';
import { useCreateDraftMutation } from '../../../redux/api/aiDraftApi';
import { draftChanged, draftTextInserted, selectDraftText } from '../../../redux/slices/drafts';
import { useTheme } from '../../../theme/ThemeProvider';

const ERROR_MESSAGES = {
  draft_not_configured: "AI drafts aren't set up. Ask whoever runs Foyer for your business.",
  offline: "You're offline. Drafts need a connection.",
};

/** Adds an AI draft to the composer. It replaces only a previous AI draft that is still unedited. */
export function AiDraftChip({ conversationId }) {
  const store = useStore();
  const showToast = useToast();
  const { colors } = useTheme();
  const [createDraft, { isLoading }] = useCreateDraftMutation();
  const previousDraftRef = useRef(null);

  async function requestDraft() {
    if (isLoading) {
      return;
    }
    const { data, error } = await createDraft({ conversationId });
    if (error) {
      showToast({ tone: 'danger', message: ERROR_MESSAGES[error.code] ?? "Couldn't draft, try again" });
      return;
    }
    const isUnedited = selectDraftText(store.getState(), conversationId) === previousDraftRef.current;
    const createAction = isUnedited ? draftChanged : draftTextInserted;
    store.dispatch(createAction({ threadId: conversationId, text: data.draft }));
    previousDraftRef.current = data.draft;
  }

  return (
    <Chip
      isHighlighted
      label={isLoading ? 'Drafting…' : 'Draft with AI'}
      aria-busy={isLoading}
      icon={isLoading ? undefined : Sparkles}
      leading={<ActivityIndicator size="small" color={colors.accentText} />}
      onPress={requestDraft}
    />
  );
}
