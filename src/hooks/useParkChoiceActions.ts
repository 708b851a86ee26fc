import { useNavigation } from '@react-navigation/native';

import type { Park } from '@/domain/park';
import {
  removeChoice,
  setChoice,
  setPreferredLocation,
  swapChoices,
  type ChoiceRank,
} from '@/domain/parkChoices';
import { getProblemLabel, RANK_ORDINALS } from '@/domain/parkMessages';
import type { CommemorativeRequest, ParkChoice, ParkChoices } from '@/domain/request';
import type { RootNavigation } from '@/navigation/routes';

import { useAppStore } from './useAppStore';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

interface ParkChoiceActions {
  /** Returns false when the choice is refused. */
  choosePark(park: Park, rank: ChoiceRank): boolean;
  removePark(choice: ParkChoice): void;
  swapParks(): void;
  editPreferredLocation(parkId: string, text: string): void;
}

/** Edits the park choices of `request` and reports each result in a snackbar. */
export function useParkChoiceActions(request: CommemorativeRequest): ParkChoiceActions {
  const { id: requestId, type, parkChoices } = request;
  const navigation = useNavigation<RootNavigation>();
  const { editRequest } = useAppStore();
  const { haptics } = useServices();
  const { showSnackbar, hideSnackbar } = useFeedback();

  function saveChoices(choices: ParkChoices): void {
    // An Undo or Swap that is still on screen would discard this edit.
    hideSnackbar();
    editRequest(requestId, { parkChoices: choices });
  }

  const undoAction = { label: 'Undo', onPress: () => saveChoices(parkChoices) };

  function swapParks(): void {
    saveChoices(swapChoices(parkChoices));
    haptics.playConfirmation();
  }

  function createSpotAction(parkId: string) {
    return {
      label: 'Add spot',
      onPress: () =>
        navigation.navigate('ParkDetail', { requestId, parkId, field: 'preferredLocation' }),
    };
  }

  function choosePark(park: Park, requestedRank: ChoiceRank): boolean {
    const result = setChoice(parkChoices, requestedRank, park, type);
    if (result.outcome === 'ineligible') {
      showSnackbar({ message: getProblemLabel('ineligible', type) });
      return false;
    }
    if (result.outcome === 'duplicate') {
      const action = parkChoices.second ? { label: 'Swap', onPress: swapParks } : undefined;
      showSnackbar({ message: `Already your ${result.rank} choice`, action });
      return false;
    }

    saveChoices(result.choices);
    haptics.playConfirmation();
    const choiceName = `your ${RANK_ORDINALS[result.rank]} choice`;
    if (result.replacedChoice) {
      const message = `${park.name} replaces ${result.replacedChoice.parkName} as ${choiceName}`;
      showSnackbar({ message, action: undoAction });
    } else {
      const reason = result.rank === requestedRank ? '' : ', as you didn’t have one yet';
      const message = `${park.name} is ${choiceName}${reason}`;
      showSnackbar({ message, action: createSpotAction(park.id) });
    }
    return true;
  }

  function removePark({ parkId, parkName }: ParkChoice): void {
    const choices = removeChoice(parkChoices, parkId);
    const promotedChoice = choices.first === parkChoices.first ? null : choices.first;
    const promotion = promotedChoice ? `. ${promotedChoice.parkName} is now your 1st choice.` : '';
    saveChoices(choices);
    showSnackbar({ message: `${parkName} removed${promotion}`, action: undoAction });
  }

  return {
    choosePark,
    removePark,
    swapParks,
    editPreferredLocation: (parkId, text) =>
      saveChoices(setPreferredLocation(parkChoices, parkId, text)),
  };
}
