import X from 'lucide-react-native/icons/x';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useToast } from '../../../components/Toast';
import { useIsAdmin, useWorkspace } from '../../../hooks/useWorkspace';
import { useDeleteAvailabilityExceptionMutation } from '../../../redux/api/generated/endpoints';
import { EXCEPTION_KINDS, formatExceptionPeriod } from '../exceptions';
import { getRosterErrorMessage } from '../rosterForms';

export function ExceptionList({ exceptions, sheets }) {
  return (
    <Section title="Time off and extra days" footer={exceptions.length === 0 ? 'Nothing coming up.' : undefined}>
      {exceptions.length > 0 && (
        <Card>
          {exceptions.map((exception) => (
            <ExceptionRow key={exception.id} exception={exception} onChange={sheets.reportChange} />
          ))}
        </Card>
      )}
    </Section>
  );
}

function ExceptionRow({ exception, onChange }) {
  const isAdmin = useIsAdmin();
  const { timeZone } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteException, { isLoading }] = useDeleteAvailabilityExceptionMutation();
  const { label, icon, hue } = EXCEPTION_KINDS[exception.kind];
  const period = formatExceptionPeriod(exception, timeZone);

  async function removeException() {
    const isConfirmed = await confirm({
      title: `Remove ${label.toLowerCase()}?`,
      message: `The usual weekly hours will apply on ${period}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { data, error } = await deleteException({ exceptionId: exception.id });
    if (error) {
      showToast({ message: getRosterErrorMessage(error), tone: 'danger' });
    } else {
      onChange(data, `${label} removed`);
    }
  }

  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={period}
      subtitle={[label, exception.note].filter(Boolean).join(' · ')}
      subtitleLineCount={0}
      trailing={
        isAdmin && (
          <IconButton
            icon={X}
            label={`Remove ${label.toLowerCase()} on ${period}`}
            color="textSecondary"
            size={18}
            disabled={isLoading}
            onPress={removeException}
          />
        )
      }
    />
  );
}
