import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { useTightBars } from '@/components/layout/use-room';
import { Icon } from '@/components/text/Icon';
import { themedStyles } from '@/providers/theme';
import { RADIUS, SPACE } from '@/theme/space';

import { Input } from './Input';

/** A keystroke searches at once. Only those that follow it faster than this are gathered up. */
const BURST_MS = 60;
const LONGEST_QUERY = 200;

interface Props {
  /** The placeholder, and what a screen reader says. */
  label: string;
  /** Must keep its identity between renders. To empty the field from outside, change its `key`. */
  onSearch: (query: string) => void;
  initialQuery?: string;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, initialQuery = '', autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const tight = useTightBars();
  const [text, setText] = useState(initialQuery);
  const [focused, setFocused] = useState(false);
  const search = useMemo(
    () => debounce(onSearch, BURST_MS, { leading: true, maxWait: BURST_MS }),
    [onSearch],
  );
  useEffect(() => search.cancel, [search]);

  function change(next: string): void {
    setText(next);
    search(next);
  }

  return (
    <View style={[styles.box, tight && styles.closedUp, focused && styles.focused]}>
      <Icon name="magnify" size={22} color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={LONGEST_QUERY}
        maxFontSizeMultiplier={1.3}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {text !== '' && (
        <IconButton icon="backspace-outline" label="Clear search" onPress={() => change('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  closedUp: { gap: SPACE.xs, paddingLeft: SPACE.sm },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
}));
