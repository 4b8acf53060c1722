import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { DatePicker } from './DatePicker';
import { applyColorScheme } from './colorScheme';
import { secureStorage } from './secureStorage';

/** The adapters that need native code. */
export const deviceServices = {
  applyColorScheme,
  DatePicker,
  secureStorage,
  SheetTextInput: BottomSheetTextInput,
};
