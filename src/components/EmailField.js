import Mail from 'lucide-react-native/icons/mail';
import { ControlledTextField } from './TextField';

/** A ControlledTextField for the form field `email`. */
export function EmailField(props) {
  return (
    <ControlledTextField
      name="email"
      label="Email"
      icon={Mail}
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="email"
      {...props}
    />
  );
}
