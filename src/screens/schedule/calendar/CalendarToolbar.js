import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { DateSheet } from '../../../components/DateSheet';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { useMembers } from '../../../hooks/useWorkspace';
import { createStyles } from '../../../theme/ThemeProvider';
import { getFirstName } from '../../../utils/text';

const ALL_STAFF = { value: null, label: 'All staff', leading: <Avatar name="" /> };

export function CalendarToolbar({ view, onPage, onShowToday }) {
  const styles = useStyles();
  const members = useMembers();
  const [openSheet, setOpenSheet] = useState(null);
  const { startDate, span, today, staff } = view;
  const staffLabel = staff ? getFirstName(staff.name) : ALL_STAFF.label;
  const staffOptions = members.map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} /> }));
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.toolbar}>
      <IconButton icon={ChevronLeft} label={`Previous ${span} days`} color="textSecondary" onPress={() => onPage(-1)} />
      <Chip label="Today" isHighlighted={startDate !== today} onPress={onShowToday} />
      <IconButton icon={ChevronRight} label={`Next ${span} days`} color="textSecondary" onPress={() => onPage(1)} />
      <View style={styles.spacer} />
      <IconButton icon={CalendarSearch} label="Go to date" color="textSecondary" onPress={() => setOpenSheet('date')} />
      <Chip
        label={staffLabel}
        aria-label={`Staff filter: ${staffLabel}`}
        icon={UsersRound}
        isSelected={Boolean(staff)}
        onPress={() => setOpenSheet('staff')}
        style={styles.staffChip}
      />
      <DateSheet
        isVisible={openSheet === 'date'}
        onClose={closeSheet}
        selectedDate={startDate}
        today={today}
        onSelect={view.selectStartDate}
      />
      <OptionSheet
        isVisible={openSheet === 'staff'}
        onClose={closeSheet}
        title="Filter by staff"
        options={[ALL_STAFF, ...staffOptions]}
        selectedValue={staff?.id ?? null}
        onSelect={view.selectStaff}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  toolbar: { alignItems: 'center', flexDirection: 'row', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  spacer: { flex: 1 },
  staffChip: { flexShrink: 1 },
}));
