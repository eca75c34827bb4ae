import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useMessages } from '@/providers/messages';

/** Only a phone shows this: a browser asks for no permission. */
export function CameraDenied(): ReactNode {
  const { attempt } = useMessages();
  const openSettings = (): void =>
    void attempt(Linking.openSettings(), 'Open your phone’s Settings and choose Gylebook.');
  return (
    <Banner
      tone="warning"
      icon="camera-off-outline"
      title="Camera access is off"
      lines={[
        'Gylebook needs the camera only to take photos for this batch. Allow it in your phone’s settings, or choose a photo from the library.',
      ]}
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  );
}
