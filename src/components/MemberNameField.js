import UserRound from 'lucide-react-native/icons/user-round';
import { z } from 'zod';
import { limits } from '../redux/api/generated/limits';
import { createTextSchema } from '../utils/validation';
import { ControlledTextField } from './TextField';

export const memberNameSchema = z.object({
  name: createTextSchema(limits.CurrentMemberUpdate.name, 'Enter your name'),
});

export function MemberNameField(props) {
  return (
    <ControlledTextField
      name="name"
      label="Your name"
      hint="Your team sees this beside your messages."
      icon={UserRound}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
      {...props}
    />
  );
}
