import {
  startTransition,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { RADIUS, SPACING } from '@/constants/theme';
import { getParkMatcher } from '@/data/parkMatcher';

export interface SearchFieldRef {
  focus(): void;
  clear(): void;
}

interface SearchFieldProps {
  ref: Ref<SearchFieldRef>;
  onChange: (query: string) => void;
}

/** Holds the text itself, so a keystroke is painted before the results render. */
export function SearchField({ ref, onChange }: SearchFieldProps): ReactNode {
  const [query, setQuery] = useState('');
  const inputRef = useRef<NativeTextInput>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    startTransition(() => onChange(text));
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    clear: () => changeQuery(''),
  }));

  return (
    <TextInput
      ref={inputRef}
      accessibilityLabel="Search parks"
      placeholder="Park, street or area"
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChangeText={changeQuery}
      // The index is built while the keyboard opens, not on the first keystroke.
      onFocus={() => getParkMatcher()}
      outlineStyle={styles.outline}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            accessibilityLabel="Clear search"
            color="textSecondary"
            size={20}
            onPress={() => changeQuery('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.pill, paddingEnd: SPACING.xs },
});
