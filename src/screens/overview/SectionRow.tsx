import type { ReactNode } from 'react';

import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { SECTION_TITLES, type SectionSummary } from '@/domain/sections';

const STATE_LABELS = { complete: 'complete', incomplete: 'incomplete', warning: 'needs attention' };

export function SectionRow(props: SectionSummary & { onPress: () => void }): ReactNode {
  const { section, state, summary, onPress } = props;
  const title = SECTION_TITLES[section];
  return (
    <Row
      title={title}
      subtitle={summary}
      subtitleColor={state === 'warning' ? 'warning' : undefined}
      subtitleLineCount={2}
      leading={<Mark state={state === 'incomplete' ? 'empty' : state} />}
      accessibilityLabel={`${title}, ${STATE_LABELS[state]}, ${summary}`}
      onPress={onPress}
    />
  );
}
