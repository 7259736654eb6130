import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder = 'Search', ...fieldProps }) {
  return (
    <TextField
      dense
      role="searchbox"
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
}
