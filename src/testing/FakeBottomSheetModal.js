import { useImperativeHandle, useState } from 'react';

/** Unlike the library's mock, this renders its children only between present() and dismiss(). */
export function FakeBottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }));
  return isPresented ? children : null;
}
