import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useContentWidth } from '@/components/layout/Columns';
import { Row, Stack } from '@/components/layout/Stack';
import type { ShownResult } from '@/libs/calculators/shown-results';
import { SPACE } from '@/theme/space';

import { ResultChip } from './ResultChip';

interface Props {
  results: ShownResult[];
  warning: boolean;
  /** Says what is needed while there is no answer. */
  prompt: string | undefined;
}

const HEADLINE_SHARE = 0.57;

/** The chips above the inputs. They keep their size with or without an answer, so nothing jumps. */
export function Results({ results, warning, prompt }: Props): ReactNode {
  const room = useContentWidth() + SPACE.sm;
  const widthOf = (share: number): number => room * share - SPACE.sm;
  const [headline, ...others] = results;
  if (!headline) return null;

  return (
    <Row stretch role="status" aria-live="polite" style={styles.panel}>
      <ResultChip
        {...headline}
        note={headline.note ?? prompt}
        kind="headline"
        warning={warning}
        width={widthOf(others.length > 0 ? HEADLINE_SHARE : 1)}
      />
      {others.length > 0 && (
        <Stack gap="sm">
          {others.map((result) => (
            <ResultChip
              key={result.name}
              {...result}
              kind={others.length > 1 ? 'stacked' : 'second'}
              width={widthOf(1 - HEADLINE_SHARE)}
            />
          ))}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
