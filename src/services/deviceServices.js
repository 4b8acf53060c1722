import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { applyColorScheme } from './colorScheme';
import { secureStorage } from './secureStorage';

/** The adapters that need native code. */
export const deviceServices = {
  applyColorScheme,
  secureStorage,
  SheetTextInput: BottomSheetTextInput,
};
