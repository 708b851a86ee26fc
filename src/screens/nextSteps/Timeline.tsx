import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ANSWER_WAIT_WEEKS, RECEIPT_WAIT_WEEKS } from '@/constants/cityProgram';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { formatLongDate, toCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/request';
import { joinPresent } from '@/domain/text';
import { getTimeline } from '@/domain/timeline';

const WAIT_WEEKS = { receipt: RECEIPT_WAIT_WEEKS, answer: ANSWER_WAIT_WEEKS };

interface TimelineProps {
  submittedAt: CalendarDate | null;
  onEditDate: () => void;
}

export function Timeline({ submittedAt, onEditDate }: TimelineProps): ReactNode {
  const sentTitle = submittedAt ? 'You sent it' : 'You send it';
  const sentDetail = submittedAt ? formatLongDate(submittedAt) : 'Not marked as sent';
  const actionLabel = submittedAt ? 'Change' : 'Add date';
  const steps = getTimeline(submittedAt, toCalendarDate(new Date()), WAIT_WEEKS);
  return (
    <RowGroup>
      <Row
        title={sentTitle}
        subtitle={sentDetail}
        leading={<Mark state={submittedAt ? 'complete' : 'current'} />}
        trailing={
          <Text variant="label" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {actionLabel}
          </Text>
        }
        accessibilityLabel={`${sentTitle}, ${sentDetail}, ${actionLabel}`}
        onPress={onEditDate}
      />
      {steps.map(({ title, detail, isCurrent }) => (
        <View
          key={title}
          accessible
          role="group"
          aria-label={joinPresent([title, isCurrent ? 'current step' : null, detail], ', ')}
        >
          <Row
            title={title}
            subtitle={detail}
            leading={<Mark state={isCurrent ? 'current' : 'empty'} />}
          />
        </View>
      ))}
    </RowGroup>
  );
}
