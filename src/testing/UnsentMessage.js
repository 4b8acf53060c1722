import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { messageQueued } from '../redux/slices/outbox';

/** Adds one entry to the outbox when it mounts. */
export function UnsentMessage() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(messageQueued({ id: 'entry-1', threadId: 'thread-1', files: [] }));
  }, [dispatch]);
  return null;
}
