import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { SearchField } from '@/components/controls/SearchField';
import type { Choice } from '@/components/controls/Segmented';
import { Text } from '@/components/text/Text';
import { SPACE } from '@/theme/space';

import { Popup } from './Popup';

export interface PickerProps<Value> {
  /** Heads the open list. With search, it is the search field's placeholder. */
  title: string;
  /** A function makes the list searchable. */
  choices: readonly Choice<Value>[] | ((query: string) => readonly Choice<Value>[]);
  chosen: readonly Value[];
  onPick: (value: Value) => void;
}

interface Props<Value> extends PickerProps<Value> {
  /** Draws the closed picker. */
  children: (open: () => void) => ReactNode;
}

/** A choice from a list. */
export function Picker<Value>({
  title,
  choices,
  chosen,
  onPick,
  children,
}: Props<Value>): ReactNode {
  // Null while the list is closed.
  const [query, setQuery] = useState<string | null>(null);
  const searchable = typeof choices === 'function';

  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => setQuery(null)), [navigation]);

  function open(): void {
    Keyboard.dismiss();
    setQuery('');
  }

  function pick({ value }: Choice<Value>): void {
    setQuery(null);
    onPick(value);
  }

  return (
    <Popup
      title={title}
      items={query === null ? null : searchable ? choices(query) : choices}
      search={searchable && <SearchField label={title} onSearch={setQuery} autoFocus />}
      renderItem={(choice, onPress) => (
        <ChoiceRow
          label={choice.label}
          caption={choice.caption}
          chosen={chosen.includes(choice.value)}
          onPress={onPress}
        />
      )}
      empty={
        <Text color="muted" centred style={styles.empty}>
          Nothing matches. Try fewer letters.
        </Text>
      }
      onOpen={open}
      onPick={pick}
      onClose={() => setQuery(null)}
    >
      {children(open)}
    </Popup>
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACE.lg } });
