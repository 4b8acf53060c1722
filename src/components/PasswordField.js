import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { IconButton } from './IconButton';
import { ControlledTextField } from './TextField';

/** A ControlledTextField that hides its text, with a button to reveal it. */
export function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ControlledTextField
      icon={LockKeyhole}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="textSecondary"
          size={19}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
