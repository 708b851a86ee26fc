import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CityPageRow } from '@/components/CityPageRow';
import { Badge } from '@/components/ui/Badge';
import { Button, ButtonRow } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { findPark } from '@/data/parks';
import {
  CHOICE_RANKS,
  getChoiceProblem,
  getChoiceRank,
  type ChoiceRank,
} from '@/domain/parkChoices';
import { describeProblem, getProblemLabel, RANK_ORDINALS } from '@/domain/parkMessages';
import { useAppState } from '@/hooks/useAppStore';
import { useParkChoiceActions } from '@/hooks/useParkChoiceActions';
import { useInitialRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';

import { Amenities } from './Amenities';
import { ParkFacts } from './ParkFacts';
import { PreferredLocationField } from './PreferredLocationField';

export function ParkDetailScreen({ navigation, route }: ScreenProps<'ParkDetail'>): ReactNode {
  const { requestId, parkId, field } = route.params;
  const { type, parkChoices: initialChoices } = useInitialRequest(requestId);
  const actions = useParkChoiceActions(requestId);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const park = findPark(parkId);

  // Only these two values are subscribed to, so typing a preferred spot renders only its field.
  const hasFirstChoice = useAppState(({ requests }) => !!requests[requestId]?.parkChoices.first);
  const chosenRank = useAppState(({ requests }) => {
    const request = requests[requestId];
    return request && getChoiceRank(request.parkChoices, parkId);
  });
  const problem = chosenRank && getChoiceProblem(park, type);

  // An unlisted park has only its stored name and address, which must outlast its removal.
  const { first, second } = initialChoices;
  const storedChoice = first?.parkId === parkId ? first : second;
  const name = park?.name ?? storedChoice?.parkName ?? '';

  function handlePress(rank: ChoiceRank): void {
    // The second tap of a double tap would land on the Remove button that replaces Set.
    if (!navigation.isFocused()) return;
    if (rank === chosenRank) {
      actions.removePark(rank);
      navigation.goBack();
    } else if (park && actions.choosePark(park, rank)) {
      navigation.goBack();
    }
  }

  function renderButton(rank: ChoiceRank): ReactNode {
    const isRemoval = rank === chosenRank;
    if (!isRemoval && (problem || !park)) return null;
    const primaryRank = chosenRank !== 'second' && hasFirstChoice ? 'second' : 'first';
    return (
      <Button
        key={rank}
        label={`${isRemoval ? 'Remove' : 'Set as'} ${RANK_ORDINALS[rank]} choice`}
        variant={rank === primaryRank ? 'primary' : 'secondary'}
        onPress={() => handlePress(rank)}
      />
    );
  }

  return (
    <HeroScreen
      overline={park?.district ?? 'Park'}
      title={name}
      badges={
        chosenRank && (
          <Badge
            tone="primary"
            icon="checkmark"
            label={`Your ${RANK_ORDINALS[chosenRank]} choice`}
          />
        )
      }
      // Two stacked buttons and a keyboard would leave a small phone no room for the input.
      footer={!isKeyboardVisible && <ButtonRow>{CHOICE_RANKS.map(renderButton)}</ButtonRow>}
    >
      {problem && (
        <Notice
          tone="warning"
          title={getProblemLabel(problem, type)}
          message={describeProblem(problem, name)}
        />
      )}
      {park ? (
        <ParkFacts park={park} />
      ) : (
        <RowGroup>
          <Row icon="location-outline" title={storedChoice?.parkAddress ?? ''} />
        </RowGroup>
      )}
      {park && <Amenities amenities={park.amenities} />}
      {chosenRank && (
        <PreferredLocationField
          requestId={requestId}
          rank={chosenRank}
          isRequested={field === 'preferredLocation'}
          onChange={(text) => actions.editPreferredLocation(parkId, text)}
        />
      )}
      <RowGroup>
        <CityPageRow />
      </RowGroup>
    </HeroScreen>
  );
}
