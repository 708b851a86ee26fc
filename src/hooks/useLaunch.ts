import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONTS } from '@/constants/theme';
import type { Services } from '@/services/types';
import { openAppStore, type AppStore } from '@/store/appStore';
import { getLaunchFailure, type LaunchFailure } from '@/store/launch';

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.medium]: Inter_500Medium,
  [FONTS.semiBold]: Inter_600SemiBold,
  [FONTS.serif]: SourceSerif4_600SemiBold,
  ...Ionicons.font,
};

type Launch =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; failure: LaunchFailure; retryLaunch: () => void };

/** Loads the fonts and the data, and hides the splash screen when both have settled. */
export function useLaunch(services: Services): Launch {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [dataLaunch, setDataLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    function openStore(): void {
      openAppStore(services).then(
        (store) => setDataLaunch({ status: 'ready', store }),
        (error) =>
          setDataLaunch({ status: 'failed', failure: getLaunchFailure(error), retryLaunch }),
      );
    }
    function retryLaunch(): void {
      setDataLaunch({ status: 'loading' });
      openStore();
    }
    openStore();
  }, [services]);

  // The system font replaces a font that fails to load.
  const launch: Launch = areFontsLoaded || fontError ? dataLaunch : { status: 'loading' };
  const isLoading = launch.status === 'loading';
  useEffect(() => {
    if (!isLoading) services.hideSplashScreen();
  }, [isLoading, services]);

  return launch;
}
