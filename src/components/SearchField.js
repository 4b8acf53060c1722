import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({ value, onChangeText, placeholder, ...props }) {
  const isLargeText = useIsLargeText();
  return (
    <TextField
      aria-label={placeholder}
      placeholder={isLargeText ? 'Search' : placeholder}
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
