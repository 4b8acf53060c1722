import { CodeScreen } from './CodeScreen';
import { CreateWorkspaceScreen } from './CreateWorkspaceScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { SignInScreen } from './SignInScreen';
import { WorkspacesScreen } from './WorkspacesScreen';

export const signInScreens = {
  SignIn: { component: SignInScreen },
  Code: { component: CodeScreen },
};

export const passwordResetScreens = {
  PasswordReset: { component: PasswordResetScreen },
};

export const workspaceSetupScreens = {
  Workspaces: { component: WorkspacesScreen, path: 'workspaces' },
  CreateWorkspace: { component: CreateWorkspaceScreen, path: 'workspaces/new' },
};
