import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { RootNavigation } from '@/navigation/routes';

/** Becomes true when the screen's opening transition ends. Call it from the screen component. */
export function useIsTransitionFinished(): boolean {
  const navigation = useNavigation<RootNavigation>();
  const [isFinished, setIsFinished] = useState(false);
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) setIsFinished(true);
      }),
    [navigation],
  );
  return isFinished;
}
