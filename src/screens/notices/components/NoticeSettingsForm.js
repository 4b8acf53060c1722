import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Banner } from '../../../components/Banner';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Section } from '../../../components/Section';
import { useResultToast } from '../../../hooks/useResultToast';
import { useCheckNoticeTemplatesMutation } from '../../../redux/api/generated/endpoints';
import { useUpdateNoticeSettingsMutation } from '../../../redux/api/noticesApi';
import { hues } from '../../../theme/tokens';
import { listNumberOptions } from '../../connections/connectionText';
import { NOTICE_ERROR_MESSAGES } from '../noticeText';
import { NoticeCard } from './NoticeCard';

const NOTICE_ROWS = [
  { kind: 'confirmation', title: 'Confirmations', subtitle: 'After booking', icon: CalendarCheck, hue: hues.green },
  { kind: 'reminder', title: 'Reminders', subtitle: 'Before the session', icon: AlarmClock, hue: hues.amber },
  { kind: 'move', title: 'Time changes', subtitle: 'When a booking moves', icon: CalendarClock, hue: hues.blue },
  {
    kind: 'cancellation',
    title: 'Cancellations',
    subtitle: 'When you cancel a session',
    icon: CalendarX,
    hue: hues.coral,
  },
];
const LEAD_TIME_OPTIONS = [
  { value: 3, label: '3 hours' },
  { value: 24, label: '1 day' },
  { value: 48, label: '2 days' },
];

/** Saves each change at once. `connections` are the connected WhatsApp numbers. */
export function NoticeSettingsForm({ settings, connections }) {
  const navigation = useNavigation();
  const showResult = useResultToast();
  const [updateSettings, { isLoading: isSaving }] = useUpdateNoticeSettingsMutation();
  const [checkTemplates, { isLoading: isChecking }] = useCheckNoticeTemplatesMutation();
  const { enabledKinds, reminderLeadHours, templates } = settings;
  const connectionId = settings.connectionId ?? connections[0].id;
  const isConnected = connections.some((connection) => connection.id === connectionId);
  const isAwaitingApproval = templates.some(({ kind, status }) => enabledKinds.includes(kind) && status !== 'approved');

  function saveChange(change) {
    const noticeSettingsUpdate = { connectionId, enabledKinds, reminderLeadHours, ...change };
    return showResult(updateSettings({ noticeSettingsUpdate }), { messagesByCode: NOTICE_ERROR_MESSAGES });
  }

  function toggleKind(kind, isEnabled) {
    return saveChange({
      enabledKinds: isEnabled ? [...enabledKinds, kind] : enabledKinds.filter((item) => item !== kind),
    });
  }

  const checkAction = {
    label: 'Check approval',
    isBusy: isChecking,
    onPress: () =>
      showResult(checkTemplates(), { successMessage: 'Up to date', messagesByCode: NOTICE_ERROR_MESSAGES }),
  };

  return (
    <>
      {!isConnected && (
        <Banner
          message="The WhatsApp number these are sent from isn't connected."
          action={{ label: 'Channels', onPress: () => navigation.navigate('Connections') }}
        />
      )}
      {connections.some((connection) => connection.id !== connectionId) && (
        <ChoiceChips
          label="Send from"
          options={listNumberOptions(connections)}
          selectedValue={connectionId}
          onSelect={(value) => saveChange({ connectionId: value })}
        />
      )}
      <Section
        title="What to send"
        action={isAwaitingApproval && checkAction}
        footer="Meta may charge for each message. Reminders aren't sent between 21:00 and 8:00. A customer can reply STOP, or you can opt them out on their record."
      >
        {NOTICE_ROWS.map(({ kind, ...rowProps }) => (
          <NoticeCard
            key={kind}
            template={templates.find((template) => template.kind === kind)}
            value={enabledKinds.includes(kind)}
            disabled={isSaving}
            onValueChange={(isEnabled) => toggleKind(kind, isEnabled)}
            {...rowProps}
          >
            {kind === 'reminder' && (
              <ChoiceChips
                label="How long before"
                options={LEAD_TIME_OPTIONS}
                selectedValue={reminderLeadHours}
                onSelect={(value) => saveChange({ reminderLeadHours: value })}
              />
            )}
          </NoticeCard>
        ))}
      </Section>
    </>
  );
}
