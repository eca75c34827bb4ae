import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useHelp } from '@/components/help/use-help';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import type { Term } from '@/libs/help/glossary';
import { SPACE } from '@/theme/space';

/** A filter's name. Where that is a brewing term, a tap explains it. */
export function FacetLabel({ label, term }: { label: string; term?: Term }): ReactNode {
  return term ? (
    <Explained label={label} term={term} />
  ) : (
    <Text variant="smallStrong">{label}</Text>
  );
}

function Explained({ label, term }: { label: string; term: Term }): ReactNode {
  const help = useHelp(term);
  return (
    <>
      <Touchable aria-label={`Help: ${label}`} onPress={help.open} style={styles.target}>
        <Text variant="smallStrong">{label}</Text>
        <Icon name="help-circle-outline" size={16} color="muted" />
      </Touchable>
      {help.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  // A full-size target that takes up the room of one line of text.
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    marginTop: -20,
    paddingTop: 20,
    marginBottom: -6,
    paddingBottom: 6,
  },
});
