import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HelpButton } from '@/components/help/HelpButton';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/text/Text';
import type { CalendarDate } from '@/libs/dates/calendar';
import type { Forecast } from '@/libs/forecast/forecast';
import { describeForecast } from '@/libs/forecast/forecast-text';
import { useUnits } from '@/providers/display';
import { useToday } from '@/providers/today';

interface Props {
  forecast: Forecast | null;
  brewDate: CalendarDate;
}

/** The chart's heading: the forecast in a sentence. */
export function Outlook({ forecast, brewDate }: Props): ReactNode {
  const units = useUnits();
  const today = useToday();
  const words = forecast && describeForecast(forecast, brewDate, units, today);
  return (
    <View style={styles.head}>
      <Stack fill>
        <Text role="heading" aria-level={2} variant="heading">
          {words?.title ?? 'Fermentation'}
        </Text>
        {words && (
          <Text variant="small" color="muted">
            {words.sentence}
          </Text>
        )}
      </Stack>
      <View style={styles.help}>
        <HelpButton term="forecast" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row' },
  help: { margin: -10, marginLeft: 0 },
});
