import type { ReactNode } from 'react';

import { TypeIllustration } from '@/components/illustrations/TypeIllustration';
import { Badges, getSecondaryBadges, STATUS_BADGES } from '@/components/RequestBadges';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Row } from '@/components/ui/Row';
import { findPark } from '@/data/parks';
import { getRequestTitle, OCCASION_LABELS, REQUEST_TYPE_LABELS } from '@/domain/labels';
import { getProgress } from '@/domain/progress';
import { getSectionSummaries, SECTION_TITLES, type Section } from '@/domain/sections';
import { joinPresent } from '@/domain/text';
import { useRequest } from '@/hooks/useRequest';
import { getEditRoute, type ScreenProps } from '@/navigation/routes';

import { RequestMenu } from './RequestMenu';
import { SaveIndicator } from './SaveIndicator';
import { SectionRow } from './SectionRow';

export function OverviewScreen({ navigation, route }: ScreenProps<'Overview'>): ReactNode {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const progress = getProgress(request);
  const { occasion } = request.dedication;
  const nextSection = progress.blockers[0]?.section ?? 'export';

  function openSection(section: Section): void {
    if (section === 'checklist') navigation.navigate('Checklist', { requestId });
    else if (section === 'export') navigation.navigate('Export', { requestId });
    else navigation.navigate(...getEditRoute(requestId, { section }));
  }

  return (
    <HeroScreen
      overline={joinPresent(
        [REQUEST_TYPE_LABELS[request.type], occasion && OCCASION_LABELS[occasion]],
        ' · ',
      )}
      title={getRequestTitle(request)}
      badges={<Badges badges={[STATUS_BADGES[progress.status], ...getSecondaryBadges(request)]} />}
      illustration={<TypeIllustration type={request.type} size={76} isRound />}
      topBarTrailing={
        <>
          <SaveIndicator requestId={requestId} />
          <RequestMenu request={request} />
        </>
      }
      footer={
        <Button
          label={`Continue: ${SECTION_TITLES[nextSection]}`}
          onPress={() => openSection(nextSection)}
        />
      }
    >
      {request.pdfPath && (
        <RowGroup>
          <Row
            icon="paper-plane-outline"
            title="Next steps"
            subtitle={
              request.submittedAt ? 'What happens after you send it' : 'Send it to the City'
            }
            onPress={() => navigation.navigate('NextSteps', { requestId })}
          />
        </RowGroup>
      )}
      <RowGroup>
        {getSectionSummaries(request, progress, findPark).map((summary) => (
          <SectionRow
            key={summary.section}
            {...summary}
            onPress={() => openSection(summary.section)}
          />
        ))}
      </RowGroup>
    </HeroScreen>
  );
}
