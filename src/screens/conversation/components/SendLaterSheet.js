import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DateTimeField } from '../../../components/DateTimeField';
import { Sheet } from '../../../components/Sheet';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { formatDateTime, HOUR_MS } from '../../../utils/time';
import { addDaysToDate, toInstant, toWallDate } from '../../../utils/wallClock';

function listPresets(currentTime, timeZone) {
  const tomorrow = addDaysToDate(toWallDate(currentTime, timeZone), 1);
  return [
    { label: 'In 1 hour', instant: new Date(currentTime + HOUR_MS).toISOString() },
    { label: 'In 3 hours', instant: new Date(currentTime + 3 * HOUR_MS).toISOString() },
    { label: 'Tomorrow 9:00', instant: toInstant(tomorrow, '09:00', timeZone) },
  ];
}

function SendLaterForm({ deadline, onSchedule }) {
  const { timeZone } = useWorkspace();
  const [openingTime] = useState(Date.now);
  const presets = listPresets(openingTime, timeZone);
  const [scheduledAt, setScheduledAt] = useState(presets[0].instant);
  const [error, setError] = useState(null);
  const deadlineText = formatDateTime(deadline, timeZone);

  function selectTime(instant) {
    setScheduledAt(instant);
    setError(null);
  }

  function handleSchedule() {
    const time = Date.parse(scheduledAt);
    if (time <= Date.now()) {
      setError('Choose a time in the future.');
    } else if (time >= deadline) {
      setError(`Choose a time before ${deadlineText}, when the time to reply ends.`);
    } else {
      onSchedule(scheduledAt);
    }
  }

  return (
    <>
      <ChipGroup>
        {presets
          .filter(({ instant }) => Date.parse(instant) < deadline)
          .map(({ label, instant }) => (
            <Chip key={label} label={label} isSelected={instant === scheduledAt} onPress={() => selectTime(instant)} />
          ))}
      </ChipGroup>
      <DateTimeField
        label="Send"
        value={scheduledAt}
        onChange={selectTime}
        minimumDate={toWallDate(openingTime, timeZone)}
        hint={`You can reply until ${deadlineText}.`}
        error={error}
      />
      <Button label="Schedule message" onPress={handleSchedule} />
    </>
  );
}

/** Chooses a send time before `deadline` (epoch milliseconds), and passes it to `onSchedule` as an ISO instant. */
export function SendLaterSheet({ isVisible, onClose, ...formProps }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Send later">
      <SendLaterForm {...formProps} />
    </Sheet>
  );
}
