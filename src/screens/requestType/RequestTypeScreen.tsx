import { useRef, useState, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { RequestTypeOptions } from '@/components/RequestTypeOptions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { findPark } from '@/data/parks';
import { removeIneligibleChoices } from '@/domain/parkChoices';
import { describeClearedChoices } from '@/domain/parkMessages';
import type { ParkChoice, RequestType } from '@/domain/request';
import { useAppStore } from '@/hooks/useAppStore';
import { useFeedback } from '@/hooks/useFeedback';
import { useInitialRequest, useRequest } from '@/hooks/useRequest';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';
import type { ScreenProps } from '@/navigation/routes';

export function RequestTypeScreen({ route }: ScreenProps<'RequestType'>): ReactNode {
  const { requestId } = route.params;
  const { editRequest } = useAppStore();
  const { hideSnackbar } = useFeedback();
  const { continueFromSection } = useSectionNavigation(requestId);
  const { type, parkChoices } = useRequest(requestId);
  const initialRequest = useInitialRequest(requestId);
  const [clearedChoices, setClearedChoices] = useState<ParkChoice[]>([]);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  // Each selection starts from the initial choices, so trying a type and going back loses no park.
  function selectType(selectedType: RequestType): void {
    const { choices, removedChoices } =
      selectedType === initialRequest.type
        ? { choices: initialRequest.parkChoices, removedChoices: [] }
        : removeIneligibleChoices(initialRequest.parkChoices, selectedType, findPark);

    // An Undo left by the park picker could restore a park that this type excludes.
    hideSnackbar();
    editRequest(requestId, { type: selectedType, parkChoices: choices });
    setClearedChoices(removedChoices);
    if (removedChoices.length > 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ScrollScreen
      title="Type"
      scrollRef={scrollRef}
      footer={<Button label="Save and continue" onPress={() => continueFromSection('type')} />}
    >
      {clearedChoices.length > 0 && (
        <Notice
          tone="warning"
          {...describeClearedChoices(clearedChoices, parkChoices.first, type)}
          action={{ label: 'Undo', onPress: () => selectType(initialRequest.type) }}
        />
      )}
      <SectionHeading variant="title">What would you like to dedicate?</SectionHeading>
      <RequestTypeOptions selectedType={type} onSelect={selectType} />
    </ScrollScreen>
  );
}
