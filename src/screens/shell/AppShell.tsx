import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import { Questions, TapShield } from '@/components/ui';
import { FONTS, useColours } from '@/theme';

export function AppShell(): ReactElement | null {
  const { page } = useColours();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);
  if (!ready) return null;

  const behindScreens = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } };
  return (
    <GestureHandlerRootView>
      <RootSiblingParent>
        <TapShield>
          <Questions>
            <StatusBar style="auto" />
            <ThemeProvider value={behindScreens}>
              {/* From iOS 26 a swipe anywhere goes back, which competes with a curve's cursor. */}
              <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
            </ThemeProvider>
          </Questions>
        </TapShield>
      </RootSiblingParent>
    </GestureHandlerRootView>
  );
}
