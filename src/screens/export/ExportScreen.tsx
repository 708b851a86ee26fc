import { useEffect, useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { getAnswerSections } from '@/domain/answers';
import { describeTaskCount, getExportTasks } from '@/domain/exportTasks';
import { getProgress } from '@/domain/progress';
import { useRequest } from '@/hooks/useRequest';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { SignatureThumbnail } from '@/components/SignatureThumbnail';

import { AnswerCard } from './AnswerCard';
import { ExportFooter } from './ExportFooter';
import { LastPdf } from './LastPdf';
import { TaskList } from './TaskList';
import { FAILURE_TITLE, usePdfCreation } from './usePdfCreation';

const INTRODUCTIONS = {
  ready: {
    heading: 'Ready for your PDF',
    message: 'Read it over once more. Creating the PDF doesn’t send anything.',
  },
  exported: {
    heading: 'Your PDF is ready',
    message: 'Open it to share it or send it to the City.',
  },
};

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactNode {
  const { requestId, isPdfMissing } = route.params;
  const request = useRequest(requestId);
  const { openSection } = useSectionNavigation(requestId);
  const { createPdf, isCreating, failureMessage } = usePdfCreation(requestId);
  const { status } = getProgress(request);
  const tasks = getExportTasks(request);
  const answerSections = getAnswerSections(request).filter(
    ({ section }) => !tasks.some((task) => task.section === section && task.isSectionEmpty),
  );
  const openPreview = (): void => navigation.navigate('Preview', { requestId });

  // The notices and tasks are at the top, and the user may have scrolled through the answers.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const taskCount = tasks.length;
  useEffect(() => {
    if (failureMessage || isPdfMissing || taskCount > 0)
      scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [failureMessage, isPdfMissing, taskCount]);

  return (
    <ScrollScreen
      title="Export"
      scrollRef={scrollRef}
      footer={
        <ExportFooter
          status={status}
          isCreating={isCreating}
          hasFailed={failureMessage !== null}
          onCreate={createPdf}
          onView={openPreview}
        />
      }
    >
      {failureMessage && <Notice tone="error" title={FAILURE_TITLE} message={failureMessage} />}
      {isPdfMissing && (
        <Notice
          tone="warning"
          title="Your PDF is no longer on this phone"
          message="Your answers are still here, so you can create it again."
        />
      )}
      <SectionHeading variant="title">
        {status === 'draft' ? describeTaskCount(taskCount) : INTRODUCTIONS[status].heading}
      </SectionHeading>
      {status === 'draft' ? (
        <TaskList tasks={tasks} onOpen={openSection} />
      ) : (
        <Text color="textSecondary">{INTRODUCTIONS[status].message}</Text>
      )}
      {request.exportedAt && (
        <LastPdf
          exportedAt={request.exportedAt}
          isOutdated={request.isPdfOutdated}
          onOpen={openPreview}
        />
      )}
      <SectionHeading>Check your answers</SectionHeading>
      {answerSections.map((answerSection) => (
        <AnswerCard
          key={answerSection.section}
          answerSection={answerSection}
          onChange={() => openSection({ section: answerSection.section })}
        >
          {answerSection.section === 'signature' && (
            // The thumbnail loads its strokes on mount, and signing again changes `updatedAt`.
            <SignatureThumbnail key={request.updatedAt} requestId={requestId} applicantName="" />
          )}
        </AnswerCard>
      ))}
    </ScrollScreen>
  );
}
