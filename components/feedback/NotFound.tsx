import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';

import { EmptyState } from './EmptyState';

/** The whole screen for an unknown id or address. */
export function NotFound({ what }: { what: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<Header exit="back" />}>
      <ScrollBody>
        <EmptyState
          title={`${what} not found`}
          message="The link may be wrong, or what it led to has been removed."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
