import { FormEditorScreen } from './FormEditorScreen';
import { FormScreen } from './FormScreen';
import { FormsScreen } from './FormsScreen';

export const formScreens = {
  Forms: { component: FormsScreen, path: 'forms' },
  Form: { component: FormScreen, path: 'forms/:formId' },
  FormEditor: { component: FormEditorScreen, path: 'forms/edit' },
};
