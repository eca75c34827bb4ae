import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/overlays/DialogHost';
import { ToastHost } from '@/components/overlays/ToastHost';
import { DisplayProvider } from '@/providers/display';
import { createMessages, MessagesContext } from '@/providers/messages';
import { ServicesContext } from '@/providers/services';
import { TodayProvider } from '@/providers/today';
import type { Services } from '@/services/services';

import { Navigation } from './navigation/Navigation';
import { startUp } from './start-up';
import { GestureRoot } from './system/GestureRoot';
import { SystemChrome } from './system/SystemChrome';
import { warmUp } from './warm-up';

void SplashScreen.preventAutoHideAsync();

/** The root: it opens the services behind the splash screen and hands them to the providers. */
export function App(): ReactNode {
  const [messages] = useState(createMessages);
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void startUp(messages).then(setServices), [messages]);

  function onReady(): void {
    SplashScreen.hide();
    if (services) void warmUp(services);
  }

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {services && (
          <ServicesContext value={services}>
            <MessagesContext value={messages}>
              <TodayProvider>
                <Navigation onReady={onReady} />
                <DisplayProvider>
                  <SystemChrome />
                  <ToastHost />
                  <DialogHost />
                </DisplayProvider>
              </TodayProvider>
            </MessagesContext>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
