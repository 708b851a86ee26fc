import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { RADIUS, SPACING } from '@/constants/theme';
import { getParkMatcher } from '@/data/parkMatcher';

interface SearchFieldProps {
  ref: Ref<NativeTextInput>;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ ref, query, onChange }: SearchFieldProps): ReactNode {
  return (
    <TextInput
      ref={ref}
      accessibilityLabel="Search parks"
      placeholder="Park, street or area"
      icon="search-outline"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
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
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.pill, paddingEnd: SPACING.xs },
});
