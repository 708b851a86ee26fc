import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { EditTarget } from '@/domain/blockers';
import { getProgress, type AutoItems } from '@/domain/progress';
import { MANUAL_ITEM_KEYS, type RequestStatus } from '@/domain/request';
import { useRequest } from '@/hooks/useRequest';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';
import type { ScreenProps } from '@/navigation/routes';

import { ManualItemRow } from './ManualItemRow';

const AUTO_ITEMS: { key: keyof AutoItems; title: string; section: EditTarget['section'] }[] = [
  { key: 'typeChosen', title: 'Type chosen', section: 'type' },
  { key: 'firstParkChosen', title: 'First park chosen', section: 'parks' },
  { key: 'applicantComplete', title: 'Applicant details complete', section: 'applicant' },
  { key: 'wordingValid', title: 'Honoree and wording ready', section: 'dedication' },
  { key: 'signedCurrent', title: 'Signed', section: 'signature' },
];

const HEADLINES: Record<RequestStatus, string> = {
  draft: 'Not ready to export yet',
  ready: 'Ready to export',
  exported: 'Your PDF is ready',
};

export function ChecklistScreen({ navigation, route }: ScreenProps<'Checklist'>): ReactNode {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const { openSection } = useSectionNavigation(requestId);
  const { status, autoItems, doneCount, itemCount } = getProgress(request);
  const { first, second } = request.parkChoices;

  return (
    <ScrollScreen
      title="Checklist"
      footer={
        <Button
          label="Review and export"
          onPress={() => navigation.popTo('Export', { requestId })}
        />
      }
    >
      <Card style={styles.summary}>
        <Text role="heading" variant="name">
          {HEADLINES[status]}
        </Text>
        <ProgressBar doneCount={doneCount} itemCount={itemCount} />
      </Card>

      <SectionHeading variant="bodyMedium">Checked for you</SectionHeading>
      <RowGroup>
        {AUTO_ITEMS.map(({ key, title, section }) => {
          const isStale = section === 'signature' && !!request.signature?.staleReason;
          const incompleteMark = isStale ? 'warning' : 'empty';
          return (
            <Row
              key={key}
              title={title}
              subtitle={isStale ? 'Needs re-sign' : null}
              subtitleColor="warning"
              leading={<Mark state={autoItems[key] ? 'complete' : incompleteMark} />}
              accessibilityLabel={`${title}, ${autoItems[key] ? 'done' : 'not done'}`}
              onPress={() => openSection({ section })}
            />
          );
        })}
      </RowGroup>

      <SectionHeading variant="bodyMedium">Tick when you have</SectionHeading>
      <RowGroup>
        {MANUAL_ITEM_KEYS.map((itemKey) => (
          <ManualItemRow key={itemKey} request={request} itemKey={itemKey} />
        ))}
      </RowGroup>

      {first && !second && (
        <Notice
          icon="bulb-outline"
          message="Add a second park in case your first is full."
          action={{
            label: 'Choose a second park',
            onPress: () => openSection({ section: 'parks' }),
          }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, padding: SPACING.lg } });
