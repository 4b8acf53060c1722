import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder, ...props }) {
  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      icon={Search}
      iconColor="textSecondary"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value && (
          <IconButton icon={X} label="Clear search" color="textSecondary" size={18} onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
