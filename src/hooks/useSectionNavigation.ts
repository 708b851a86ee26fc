import { useNavigation } from '@react-navigation/native';

import { getBlockers, type EditTarget } from '@/domain/blockers';
import { getEditRoute, type RootNavigation } from '@/navigation/routes';

import { useAppStore } from './useAppStore';

interface SectionNavigation {
  openSection: (target: EditTarget) => void;
  /** Returns to Export if the user came from it; otherwise opens the next section that blocks it. */
  continueFromSection: (currentSection: EditTarget['section']) => void;
}

export function useSectionNavigation(requestId: string): SectionNavigation {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();

  function openSection(target: EditTarget): void {
    navigation.navigate(...getEditRoute(requestId, target));
  }

  function continueFromSection(currentSection: EditTarget['section']): void {
    const request = store.getState().requests[requestId];
    if (!request || !navigation.isFocused()) return;

    const isExportOpen = navigation.getState().routes.some(({ name }) => name === 'Export');
    const blocker = getBlockers(request).find(({ section }) => section !== currentSection);
    if (blocker && !isExportOpen) {
      navigation.replace(...getEditRoute(requestId, { section: blocker.section }));
    } else {
      // popTo replaces the current screen when Export is not in the stack.
      navigation.popTo('Export', { requestId });
    }
  }

  return { openSection, continueFromSection };
}
