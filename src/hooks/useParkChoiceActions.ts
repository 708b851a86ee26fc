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
import type { CommemorativeRequest, ParkChoices } from '@/domain/request';
import type { RootNavigation } from '@/navigation/routes';

import { useAppStore } from './useAppStore';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

interface ParkChoiceActions {
  /** Returns false when the choice is refused. */
  choosePark(park: Park, rank: ChoiceRank): boolean;
  removePark(rank: ChoiceRank): void;
  swapParks(): void;
  editPreferredLocation(parkId: string, text: string): void;
}

/** Edits the park choices of a request and reports each result in a snackbar. */
export function useParkChoiceActions(requestId: string): ParkChoiceActions {
  const navigation = useNavigation<RootNavigation>();
  const { editRequest, getState } = useAppStore();
  const { haptics } = useServices();
  const { showSnackbar, hideSnackbar } = useFeedback();

  function getRequest(): CommemorativeRequest {
    return getState().requests[requestId]!;
  }

  /** The action of a snackbar can outlive its request. */
  function isRequestDeleted(): boolean {
    return !(requestId in getState().requests);
  }

  function saveChoices(choices: ParkChoices): void {
    // An Undo or Swap that is still on screen would discard this edit.
    hideSnackbar();
    editRequest(requestId, { parkChoices: choices });
  }

  function createUndoAction(previousChoices: ParkChoices) {
    return { label: 'Undo', onPress: () => saveChoices(previousChoices) };
  }

  function swapParks(): void {
    if (isRequestDeleted()) return;
    saveChoices(swapChoices(getRequest().parkChoices));
    haptics.playConfirmation();
  }

  function createSpotAction(parkId: string) {
    return {
      label: 'Add spot',
      onPress() {
        if (isRequestDeleted()) return;
        navigation.push('ParkDetail', { requestId, parkId, field: 'preferredLocation' });
      },
    };
  }

  function choosePark(park: Park, requestedRank: ChoiceRank): boolean {
    const { type, parkChoices } = getRequest();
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
      showSnackbar({ message, action: createUndoAction(parkChoices) });
    } else {
      const reason = result.rank === requestedRank ? '' : ', as you didn’t have one yet';
      const message = `${park.name} is ${choiceName}${reason}`;
      showSnackbar({ message, action: createSpotAction(park.id) });
    }
    return true;
  }

  function removePark(rank: ChoiceRank): void {
    const { parkChoices } = getRequest();
    const { parkId, parkName } = parkChoices[rank]!;
    const choices = removeChoice(parkChoices, parkId);
    const promotedChoice = choices.first === parkChoices.first ? null : choices.first;
    const promotion = promotedChoice ? `. ${promotedChoice.parkName} is now your 1st choice.` : '';
    saveChoices(choices);
    showSnackbar({
      message: `${parkName} removed${promotion}`,
      action: createUndoAction(parkChoices),
    });
  }

  return {
    choosePark,
    removePark,
    swapParks,
    editPreferredLocation: (parkId, text) =>
      saveChoices(setPreferredLocation(getRequest().parkChoices, parkId, text)),
  };
}
