import { Fragment, type ReactNode } from 'react';

import { CopyRow } from '@/components/CopyRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { formatAnswers, getAnswerSections, getGivenAnswers } from '@/domain/answers';
import { SECTION_TITLES } from '@/domain/sections';
import { useFeedback } from '@/hooks/useFeedback';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function CopyAnswersScreen({ route }: ScreenProps<'CopyAnswers'>): ReactNode {
  const { clipboard } = useServices();
  const { showSnackbar } = useFeedback();
  const sections = getAnswerSections(useRequest(route.params.requestId)).filter(
    (section) => getGivenAnswers(section).length > 0,
  );

  function copyAllAnswers(): void {
    clipboard.copyText(formatAnswers(sections)).then(
      () => showSnackbar({ message: 'All answers copied' }),
      () => showSnackbar({ message: 'Your answers weren’t copied. Try again.' }),
    );
  }

  return (
    <ScrollScreen
      title="Copy your answers"
      footer={<Button label="Copy all" icon="copy-outline" onPress={copyAllAnswers} />}
    >
      <Text color="textSecondary">
        If the City asks for its own form, tap an answer here, then paste it there.
      </Text>
      {sections.map((answerSection) => (
        <Fragment key={answerSection.section}>
          <SectionHeading>{SECTION_TITLES[answerSection.section]}</SectionHeading>
          <RowGroup>
            {getGivenAnswers(answerSection).map((answer) => (
              <CopyRow key={answer.label} {...answer} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
