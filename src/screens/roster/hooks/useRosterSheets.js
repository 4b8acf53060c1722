import { useState } from 'react';
import { useToast } from '../../../components/Toast';

/** Tracks which sheet of the roster is open. Its parameters outlive it, for the closing animation. */
export function useRosterSheets(roster) {
  const showToast = useToast();
  const [state, setState] = useState({ name: null, weekday: 0, block: null, exception: null, sessions: [] });
  const openSheet = (name, params) => setState((current) => ({ ...current, ...params, name }));

  /** Shows the affected sessions if the change added any to them, and otherwise `message`. */
  function reportChange(changedRoster, message) {
    const previousIds = new Set(roster.affectedSessions.map(({ id }) => id));
    if (changedRoster.affectedSessions.some(({ id }) => !previousIds.has(id))) {
      openSheet('affectedSessions', { sessions: changedRoster.affectedSessions });
    } else {
      openSheet(null);
      showToast({ message });
    }
  }

  return {
    weekday: state.weekday,
    block: state.block,
    exception: state.exception,
    sessions: state.sessions,
    openSheet,
    openBlockEditor: (weekday, block = null) => openSheet('block', { weekday, block }),
    getSheetProps: (name) => ({ isVisible: state.name === name, onClose: () => openSheet(null) }),
    reportChange,
  };
}
