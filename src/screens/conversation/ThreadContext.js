import { createContext } from 'react';

/** What the rows of a thread need: `{ platform, customerName, showActions(message), showMessage(messageId) }`. */
export const ThreadContext = createContext(null);
