import { useMemo, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { FormFooter } from '@/components/form/FormFooter';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { createDedicationSchema } from '@/domain/dedication';
import { useInitialRequest } from '@/hooks/useRequest';
import { useSectionForm } from '@/hooks/useSectionForm';
import type { ScreenProps } from '@/navigation/routes';

import { HonoreeFields } from './HonoreeFields';
import { LivePlaquePreview } from './LivePlaquePreview';
import { StaffFields } from './StaffFields';
import { usePreviewLayout } from './usePreviewLayout';
import { WordingEditor } from './WordingEditor';

const PREVIEW_CHILD_INDEX = 1;

export function DedicationScreen({ route }: ScreenProps<'Dedication'>): ReactNode {
  const { requestId, field: targetField } = route.params;
  const request = useInitialRequest(requestId);
  const { type } = request;
  const schema = useMemo(() => createDedicationSchema(type), [type]);
  const { form, submitForm } = useSectionForm({
    request,
    section: 'dedication',
    schema,
    targetField,
  });
  const previewLayout = usePreviewLayout();
  const previewRef = useRef<View>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const formProps = { form, type, targetField };

  return (
    <ScrollScreen
      title="Honoree and wording"
      footer={<FormFooter form={form} onSubmit={submitForm} />}
      scrollRef={scrollRef}
      stickyChildIndex={previewLayout.isSticky ? PREVIEW_CHILD_INDEX : undefined}
    >
      <HonoreeFields {...formProps} onReveal={() => scrollRef.current?.scrollTo({ y: 0 })} />
      <LivePlaquePreview form={form} width={previewLayout.width} previewRef={previewRef} />
      <WordingEditor {...formProps} previewRef={previewRef} />
      <StaffFields {...formProps} />
    </ScrollScreen>
  );
}
