import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpButton } from '@/components/help/HelpButton';
import { Section } from '@/components/layout/Section';
import type { Term } from '@/libs/help/glossary';

type Props = Omit<ComponentProps<typeof Section>, 'aside'> & { term: Term };

/** A section with a "?" at the far end of its title. */
export function ExplainedSection({ term, ...section }: Props): ReactNode {
  return (
    <View>
      <Section {...section} />
      <View style={styles.help}>
        <HelpButton term={term} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ help: { position: 'absolute', top: -10, right: -10 } });
