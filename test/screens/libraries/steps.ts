import { act, fireEvent, screen } from '@testing-library/react-native';

import { settle } from '@/test/support/phone';

export const thumb = (name: string) => screen.getByRole('adjustable', { name });

/** Swipes up on a thumb, or down for a negative count, as with a screen reader. */
export async function swipe(name: string, times: number) {
  const nativeEvent = { actionName: times > 0 ? 'increment' : 'decrement' };
  for (let done = 0; done < Math.abs(times); done++) {
    await act(async () => fireEvent(thumb(name), 'accessibilityAction', { nativeEvent }));
  }
  await settle();
}
