import { restrictToAdmins } from '../../navigation/restrictToAdmins';
import { FormEditorScreen } from './FormEditorScreen';
import { FormScreen } from './FormScreen';
import { FormsScreen } from './FormsScreen';

export const formScreens = {
  Forms: { component: restrictToAdmins(FormsScreen), path: 'forms' },
  Form: { component: restrictToAdmins(FormScreen), path: 'forms/:formId' },
  FormEditor: { component: restrictToAdmins(FormEditorScreen), path: 'forms/edit' },
};
