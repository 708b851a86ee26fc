import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { LabelField } from '@/components/LabelField';
import { RequestTypeOptions } from '@/components/RequestTypeOptions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FINAL_SAY_STATEMENT, INDEPENDENCE_STATEMENT } from '@/constants/cityProgram';
import type { RequestType } from '@/domain/request';
import { getLengthError, normalizeText } from '@/domain/text';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import type { ScreenProps } from '@/navigation/routes';
import { describeWriteFailure } from '@/store/writeFailure';

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>): ReactNode {
  const store = useAppStore();
  const { showSnackbar, hideSnackbar } = useFeedback();
  const isDisclaimerAcknowledged = useAppState((state) => state.settings.disclaimerAcknowledged);
  const [type, setType] = useState<RequestType | null>(null);
  const [label, setLabel] = useState('');
  const labelRef = useRef<TextInput>(null);

  const { runAction: createRequest, isRunning } = useAsyncAction(
    async () => {
      if (!navigation.isFocused()) return;
      if (!type) return showSnackbar({ message: 'Choose a tree, a bench or a bench plaque' });
      if (getLengthError(label)) return labelRef.current?.focus();

      const requestId = await store.createRequest({ type, label: normalizeText(label) });
      hideSnackbar();
      navigation.replace('Overview', { requestId });
    },
    (error) =>
      showSnackbar({ message: `The request wasn’t created. ${describeWriteFailure(error)}` }),
  );

  return (
    <ScrollScreen
      title="New request"
      footer={<Button label="Create request" isBusy={isRunning} onPress={createRequest} />}
    >
      <SectionHeading variant="title">What would you like to dedicate?</SectionHeading>
      <RequestTypeOptions selectedType={type} onSelect={setType} />
      <LabelField ref={labelRef} value={label} onChangeText={setLabel} />
      {!isDisclaimerAcknowledged && (
        <Notice message={`${INDEPENDENCE_STATEMENT} ${FINAL_SAY_STATEMENT}`} />
      )}
    </ScrollScreen>
  );
}
