import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useIsAdmin } from '../../../hooks/useWorkspace';
import { formatCount } from '../../../utils/text';
import { ConflictList } from './ConflictList';
import { isUnavailability } from './conflictText';

const STATES_BY_CODE = {
  staff_unavailable: {
    title: 'Not available for booking',
    getMessage: ({ isAdmin }) =>
      isAdmin
        ? 'Staff can take a session only in their bookable hours. Change the time, the staff or the roster.'
        : 'Staff can take a session only in their bookable hours. Change the time or the staff, or ask an admin to change the roster.',
    canOverride: () => false,
  },
  staff_overlap: {
    title: 'Overlapping sessions',
    getMessage: ({ canOverride }) =>
      canOverride
        ? 'Saving puts someone in two sessions at once.'
        : 'Only an admin can put someone in two sessions at once. Change the time or the staff.',
    canOverride: (details) => details.canOverrideOverlap,
  },
  room_conflict: {
    title: 'Room already in use',
    getMessage: () => 'Another session uses this room at the same time.',
    canOverride: () => true,
  },
};

export function isScheduleConflict(error) {
  return error?.code in STATES_BY_CODE;
}

/**
 * Explains the conflict `error` of a save of `dateCount` dates.
 * `onRetry` receives the options to add to that save: overrides, or `skippedDates`.
 */
export function ConflictSheet({ isVisible, onClose, error, dateCount, onRetry }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const state = STATES_BY_CODE[error.code];
  const canOverride = state.canOverride(error.details);
  const { conflicts: allConflicts } = error.details;
  const conflicts = error.code === 'staff_unavailable' ? allConflicts.filter(isUnavailability) : allConflicts;
  const skippedDates = [...new Set(conflicts.map((conflict) => conflict.date))];
  const hasKind = (kind) => conflicts.some((conflict) => conflict.kind === kind);
  const overrides = { overrideOverlap: hasKind('staffOverlap'), overrideRoomConflict: hasKind('roomOverlap') };

  function openRoster() {
    onClose();
    navigation.navigate('Roster', { memberId: conflicts[0].memberId });
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={state.title}>
      <Text color="textSecondary">{state.getMessage({ canOverride, isAdmin })}</Text>
      <ConflictList conflicts={conflicts} />
      {skippedDates.length < dateCount && (
        <Button
          label={`Skip ${formatCount(skippedDates.length, 'date')} and save`}
          onPress={() => onRetry({ skippedDates })}
        />
      )}
      {canOverride && <Button variant="danger" label="Save anyway" onPress={() => onRetry(overrides)} />}
      {isAdmin && error.code === 'staff_unavailable' && (
        <Button variant="secondary" label="Open roster" onPress={openRoster} />
      )}
      <Button variant="secondary" label="Keep editing" onPress={onClose} />
    </Sheet>
  );
}
