import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import { Questions } from '@/components/ui';
import { TapShield } from '@/components/ui/TapShield';
import { FONTS, useColours } from '@/theme';

export function AppShell(): ReactElement | null {
  const { page } = useColours();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <RootSiblingParent>
        <TapShield>
          <Questions>
            <StatusBar style="auto" />
            <Stack
              screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
            />
          </Questions>
        </TapShield>
      </RootSiblingParent>
    </GestureHandlerRootView>
  );
}
