import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { EXCEPTION_KINDS, formatExceptionPeriod } from '../exceptions';

function ExceptionRow({ exception, onSelect }) {
  const { timeZone } = useWorkspace();
  const { label, icon, hue } = EXCEPTION_KINDS[exception.kind];
  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={formatExceptionPeriod(exception, timeZone)}
      subtitle={[label, exception.note].filter(Boolean).join(' · ')}
      subtitleLineCount={0}
      onPress={onSelect && (() => onSelect(exception))}
    />
  );
}

/** Without `onSelect(exception)`, the rows are not pressable. */
export function ExceptionList({ exceptions, onSelect }) {
  return (
    <Section title="Time off and extra days" footer={exceptions.length === 0 ? 'Nothing coming up.' : undefined}>
      {exceptions.length > 0 && (
        <Card>
          {exceptions.map((exception) => (
            <ExceptionRow key={exception.id} exception={exception} onSelect={onSelect} />
          ))}
        </Card>
      )}
    </Section>
  );
}
