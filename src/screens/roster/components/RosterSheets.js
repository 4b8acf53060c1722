import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import { ActionSheet } from '../../../components/ActionSheet';
import { Sheet } from '../../../components/Sheet';
import { WeekdayField } from '../../../components/WeekdayField';
import { useMember } from '../../../hooks/useWorkspace';
import { hues } from '../../../theme/tokens';
import { getFirstName } from '../../../utils/text';
import { WEEKDAY_NAMES } from '../../../utils/weekdays';
import { listDayBlocks } from '../blocks';
import { EXCEPTION_KINDS } from '../exceptions';
import { AffectedSessionsSheet } from './AffectedSessionsSheet';
import { BlockForm } from './BlockForm';
import { DayCopyForm } from './DayCopyForm';
import { DayHours } from './DayHours';
import { ExceptionSheet } from './ExceptionSheet';

/** `sheets` is the result of useRosterSheets. */
export function RosterSheets({ memberId, roster, sheets }) {
  const { blocks } = roster;
  const { weekday, block, exception, sessions, getSheetProps, openSheet, openBlockEditor, reportChange } = sheets;
  const firstName = getFirstName(useMember(memberId)?.name ?? '');
  const addActions = [
    { label: 'Weekly hours', description: 'Repeat every week', icon: Clock, onPress: () => openBlockEditor(0) },
    blocks.length > 0 && {
      label: 'Copy a day',
      description: "Use one day's hours on other days",
      icon: Copy,
      hue: hues.violet,
      onPress: () => openSheet('copy', { weekday: blocks[0].weekday }),
    },
    ...Object.entries(EXCEPTION_KINDS).map(([kind, action]) => ({ ...action, onPress: () => openSheet(kind) })),
  ];

  return (
    <>
      <ActionSheet {...getSheetProps('add')} title={`Add for ${firstName}`} actions={addActions} />
      <Sheet {...getSheetProps('day')} title={WEEKDAY_NAMES[weekday]}>
        <WeekdayField label="Day" value={weekday} onChange={(day) => openSheet('day', { weekday: day })} />
        <DayHours
          blocks={listDayBlocks(blocks, weekday)}
          onEdit={(selectedBlock) => openBlockEditor(weekday, selectedBlock)}
          onAdd={() => openBlockEditor(weekday)}
          onCopy={() => openSheet('copy')}
        />
      </Sheet>
      <Sheet {...getSheetProps('block')} title={block ? 'Edit hours' : 'Add hours'}>
        <BlockForm
          key={block?.id ?? weekday}
          memberId={memberId}
          blocks={blocks}
          block={block}
          weekday={weekday}
          onChange={reportChange}
        />
      </Sheet>
      <Sheet {...getSheetProps('copy')} title="Copy a day">
        <DayCopyForm memberId={memberId} blocks={blocks} weekday={weekday} onChange={reportChange} />
      </Sheet>
      {Object.keys(EXCEPTION_KINDS).map((kind) => (
        <ExceptionSheet key={kind} {...getSheetProps(kind)} kind={kind} memberId={memberId} onChange={reportChange} />
      ))}
      {exception && (
        <ExceptionSheet
          key={JSON.stringify(exception)}
          {...getSheetProps('exception')}
          kind={exception.kind}
          exception={exception}
          onChange={reportChange}
        />
      )}
      <AffectedSessionsSheet {...getSheetProps('affectedSessions')} sessions={sessions} name={firstName} />
    </>
  );
}
