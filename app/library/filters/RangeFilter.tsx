import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeSlider } from '@/components/controls/slider/RangeSlider';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import { describeSpan } from '@/libs/catalogue/filter-text';
import { isNarrowed, type RangeFacet, type Span } from '@/libs/catalogue/filters';
import { scaleOf, spanAt, thumbsOf } from '@/libs/catalogue/slider-scale';
import { SRM_TOP, srmColour } from '@/libs/catalogue/srm-colours';
import { capitalised } from '@/libs/text/words';
import { formatAmount, withSymbol } from '@/libs/units/format';
import { unitOf } from '@/libs/units/quantities';
import { useUnits } from '@/providers/display';
import { SIZE } from '@/theme/space';

import { FacetLabel } from './FacetLabel';

const BEER_COLOURS = Array.from({ length: SRM_TOP / 2 }, (_, index) => srmColour(2 * index + 1));

interface Props<Item> {
  items: readonly Item[];
  facet: RangeFacet<Item>;
  span: Span;
  /** The span under the finger, which is `span` when there is no drag. */
  preview: Span;
  onPreview: (span: Span) => void;
  onChange: (span: Span) => void;
}

/** A slider in the current unit, over a span that is kept in stored units. */
export function RangeFilter<Item>({
  items,
  facet,
  span,
  preview,
  onPreview,
  onChange,
}: Props<Item>): ReactNode {
  const units = useUnits();
  const unit = unitOf(facet.quantity, units);
  const scale = scaleOf(items, facet, units);
  return (
    <Stack>
      <Row spread wrap>
        <FacetLabel label={facet.label} term={facet.term} />
        <Text variant="smallStrong" color={isNarrowed(preview) ? 'primary' : 'muted'}>
          {capitalised(describeSpan(facet.quantity, preview, units))}
        </Text>
      </Row>
      {/* The first slider loads the animation library, which the panel shouldn't wait for. */}
      <View style={styles.slider}>
        <AfterFirstPaint>
          <RangeSlider
            label={facet.label}
            scale={scale}
            thumbs={thumbsOf(span, facet, scale, units)}
            spoken={(amount) => withSymbol(formatAmount(amount, unit), unit)}
            colours={unit === 'srm' ? BEER_COLOURS : undefined}
            onSlide={(thumbs) => onPreview(spanAt(thumbs, span, facet, scale, units))}
            onChange={(thumbs) => onChange(spanAt(thumbs, span, facet, scale, units))}
          />
        </AfterFirstPaint>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ slider: { height: SIZE.touch } });
