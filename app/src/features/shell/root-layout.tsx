import headingFont from '@expo-google-fonts/barlow-semi-condensed/700Bold/BarlowSemiCondensed_700Bold.ttf';
import { QueryClientProvider } from '@tanstack/react-query';
import { FontDisplay, useFonts } from 'expo-font';
import { DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { Platform } from 'react-native';
import { watchConnectivity } from '@/platform/connectivity';
import { createQueryClient } from '@/platform/query-cache';
import { useHasFirstScreenCode } from '@/platform/screen-code';
import { ConfirmHost } from '@/ui/confirm';
import { HEADING_FONT, useColours, useIsWide } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';

watchConnectivity();

export function RootLayout() {
  const [signedOutQueries] = useState(() => createQueryClient());
  const [hasFont, fontError] = useFonts({ [HEADING_FONT]: { uri: headingFont, display: FontDisplay.SWAP } });
  const background = useColours().ground;
  const isWide = useIsWide();
  const hasCode = useHasFirstScreenCode();

  // A phone reads the font from its own bundle in a moment. A browser shouldn't wait for a download.
  if (Platform.OS !== 'web' && !hasFont && !fontError) return null;
  if (!hasCode) return null;
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <QueryClientProvider client={signedOutQueries}>
        <StatusBar style={isWide ? 'auto' : 'light'} />
        <Slot />
        <ConfirmHost />
        <ToastHost />
      </QueryClientProvider>
    </ThemeProvider>
  );
}
