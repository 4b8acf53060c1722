import { Banner } from '../../../components/Banner';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getScheduleErrorMessage, OFFLINE_MESSAGE } from '../../../components/sessions/scheduleErrors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getInvalidFormMessage } from '../../../utils/errorMessages';
import { ConflictSheet } from './ConflictSheet';

/** The header, problem banner and conflict sheet around the fields. `banner` (Banner props) replaces the problem. */
export function EditorLayout({ title, form, sessionSave, banner, onSubmit, children }) {
  const isOnline = useIsOnline();
  const { isSaving, error, conflictSheetProps } = sessionSave;
  const problemMessage = getInvalidFormMessage(form.formState) ?? (error && getScheduleErrorMessage(error));
  const saveAction = { label: 'Save', isBusy: isSaving, disabled: !isOnline, onPress: form.handleSubmit(onSubmit) };
  return (
    <>
      <ScreenHeader title={title} action={saveAction} offlineMessage={OFFLINE_MESSAGE} />
      <Banner isFullWidth message={problemMessage} {...banner} />
      {children}
      {conflictSheetProps && <ConflictSheet {...conflictSheetProps} />}
    </>
  );
}
