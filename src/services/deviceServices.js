import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { DatePicker } from './DatePicker';
import { openAuthSession } from './authSession';
import { applyColorScheme } from './colorScheme';
import { files } from './files';
import { mediaPicker } from './mediaPicker';
import { pushService } from './pushService';
import { secureStorage } from './secureStorage';

/** The adapters that need native code. */
export const deviceServices = {
  applyColorScheme,
  DatePicker,
  files,
  mediaPicker,
  push: pushService,
  openAuthSession,
  secureStorage,
  SheetTextInput: BottomSheetTextInput,
};
