import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { SPACING } from '@/constants/theme';
import { toCalendarDate } from '@/domain/dates';
import type { CommemorativeRequest } from '@/domain/request';
import { fitSize, PAD_SIZE } from '@/domain/signaturePad';

import { DateSignedRow } from './DateSignedRow';
import { getIntroduction } from './messages';
import { MissingHonoreeNotice } from './MissingHonoreeNotice';
import type { PadLayoutProps } from './padLayout';

/** Below this window height, divided by the text scale, the introduction follows the pad. */
const MIN_FULL_LAYOUT_HEIGHT = 700;
const MAX_PAD_HEIGHT_FRACTION = 0.36;

function Introduction({ request }: { request: CommemorativeRequest }): ReactNode {
  const message = getIntroduction(request);
  return request.signature?.staleReason ? (
    <Notice tone="warning" title="Needs re-sign" message={message} />
  ) : (
    <Text color="textSecondary">{message}</Text>
  );
}

/** The pad is outside both scroll views, and no message moves it. */
export function UprightLayout(
  props: PadLayoutProps & { request: CommemorativeRequest },
): ReactNode {
  const { request, notice, isSaving } = props;
  const { width, height, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const padSize = fitSize(PAD_SIZE, {
    width: width - 2 * SPACING.lg,
    height: height * MAX_PAD_HEIGHT_FRACTION,
  });

  return (
    <Screen
      header={<TopBar title="Signature" />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label="Clear"
            isDisabled={!props.canClear}
            onPress={props.onClear}
          />
          <Button label="Save" isBusy={isSaving} onPress={props.onSave} />
        </ButtonRow>
      }
    >
      {!isCompact && (
        <ScrollView style={styles.above} contentContainerStyle={styles.scrollContent}>
          <Text role="heading" variant="headline">
            {request.signature ? 'Sign again' : 'Sign your request'}
          </Text>
          <Introduction request={request} />
        </ScrollView>
      )}
      {props.renderPad(padSize)}
      <View style={styles.tools}>
        <Chip
          label="Undo"
          icon="arrow-undo-outline"
          isDisabled={!props.canUndo}
          onPress={props.onUndo}
        />
        <Chip label="Larger pad" icon="expand-outline" onPress={props.onResize} />
      </View>
      <ScrollView
        ref={scrollRef}
        // Brings a new notice into view.
        onContentSizeChange={() => scrollRef.current?.scrollTo({ y: 0, animated: false })}
        style={styles.below}
        contentContainerStyle={[styles.scrollContent, styles.belowContent]}
      >
        {notice}
        <MissingHonoreeNotice request={request} />
        {isCompact && <Introduction request={request} />}
        <Card>
          <DateSignedRow date={toCalendarDate(new Date())} />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 0, marginBottom: SPACING.md },
  below: { flex: 1, minHeight: 96 },
  scrollContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  belowContent: { paddingBottom: SPACING.md },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
