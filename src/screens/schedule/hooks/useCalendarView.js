import { useDispatch, useSelector } from 'react-redux';
import { useToday } from '../../../hooks/useToday';
import { useCurrentMember, useMembers } from '../../../hooks/useWorkspace';
import {
  calendarStaffSelected,
  calendarViewChanged,
  selectCalendarStaffId,
  selectUnsavedView,
} from '../../../redux/slices/calendarView';

/** Returns the member's calendar view and the functions that change it. `staff` is undefined without a filter. */
export function useCalendarView() {
  const dispatch = useDispatch();
  const today = useToday();
  const currentMember = useCurrentMember();
  const { calendarSpan, calendarAnchor } = useSelector(selectUnsavedView) ?? currentMember;
  const staffId = useSelector(selectCalendarStaffId);
  const staff = useMembers().find((member) => member.id === staffId);

  return {
    today,
    staff,
    span: calendarSpan,
    startDate: calendarAnchor ?? today,
    selectSpan: (span) => dispatch(calendarViewChanged({ calendarSpan: span, calendarAnchor })),
    // A null anchor follows the current date, so a calendar left on today is not a day behind tomorrow.
    selectStartDate: (date) =>
      dispatch(calendarViewChanged({ calendarSpan, calendarAnchor: date === today ? null : date })),
    selectStaff: (memberId) => dispatch(calendarStaffSelected(memberId)),
  };
}
