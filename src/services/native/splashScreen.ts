import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Call before the first render, which would otherwise hide the splash screen. */
export function holdSplashScreen(): void {
  void preventAutoHideAsync();
}

export function hideSplashScreen(): void {
  hide();
}
