import { useNavigation } from '@react-navigation/native';

import { getBlockers, type EditTarget } from '@/domain/blockers';
import { getEditRoute, type RootNavigation } from '@/navigation/routes';

import { useAppStore } from './useAppStore';
import { useFeedback } from './useFeedback';

interface SectionNavigation {
  openSection: (target: EditTarget) => void;
  /** Returns to Export if the user came from it; otherwise opens the next section that blocks it. */
  continueFromSection: (currentSection: EditTarget['section']) => void;
}

export function useSectionNavigation(requestId: string): SectionNavigation {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  const { hideSnackbar } = useFeedback();

  function openSection(target: EditTarget): void {
    navigation.navigate(...getEditRoute(requestId, target));
  }

  function continueFromSection(currentSection: EditTarget['section']): void {
    const request = store.getState().requests[requestId];
    if (!request || !navigation.isFocused()) return;

    hideSnackbar();
    const isExportOpen = navigation.getState().routes.some(({ name }) => name === 'Export');
    const blocker = getBlockers(request).find(({ section }) => section !== currentSection);
    // popTo returns to a screen that is in the stack, and otherwise replaces the current screen.
    if (blocker && !isExportOpen) {
      navigation.popTo(...getEditRoute(requestId, { section: blocker.section }));
    } else {
      navigation.popTo('Export', { requestId });
    }
  }

  return { openSection, continueFromSection };
}
