import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TypeIllustration } from '@/components/illustrations/TypeIllustration';
import { Badges, getSecondaryBadges, STATUS_BADGES } from '@/components/RequestBadges';
import { Badge, BadgeRow } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { getRequestTitle, REQUEST_TYPE_LABELS } from '@/domain/labels';
import { getProgress } from '@/domain/progress';
import type { CommemorativeRequest } from '@/domain/request';
import { joinPresent } from '@/domain/text';
import type { RootNavigation } from '@/navigation/routes';

const LONG_TITLE_LENGTH = 30;

interface RequestCardProps {
  request: CommemorativeRequest;
  onDelete: () => void;
}

export function RequestCard({ request, onDelete }: RequestCardProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { status, doneCount, itemCount } = getProgress(request);
  const title = getRequestTitle(request);
  const label = request.label === title ? null : request.label;
  const caption = joinPresent([REQUEST_TYPE_LABELS[request.type], label], ' · ');
  const parkName = request.parkChoices.first?.parkName ?? 'No park chosen yet';
  const badges = getSecondaryBadges(request);
  const badgeLabels = [STATUS_BADGES[status], ...badges].map((badge) => badge.label);
  const progressLabel = `${doneCount} of ${itemCount} done`;

  return (
    <Card>
      <Touchable
        accessibilityLabel={[title, caption, parkName, ...badgeLabels, progressLabel].join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => navigation.navigate('Overview', { requestId: request.id })}
        style={styles.content}
      >
        <View style={styles.summary}>
          <TypeIllustration type={request.type} size={60} />
          <View style={styles.texts}>
            <View style={styles.captionRow}>
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={2}
                style={styles.caption}
              >
                {caption}
              </Text>
              <Badge {...STATUS_BADGES[status]} />
            </View>
            <Text
              variant="name"
              numberOfLines={5}
              style={title.length > LONG_TITLE_LENGTH && styles.longTitle}
            >
              {title}
            </Text>
            <View style={styles.parkRow}>
              <Icon name="location-outline" size={16} />
              <Text variant="secondary" color="textSecondary" style={styles.parkName}>
                {parkName}
              </Text>
            </View>
          </View>
        </View>
        {badges.length > 0 && (
          <BadgeRow>
            <Badges badges={badges} />
          </BadgeRow>
        )}
        <View aria-hidden>
          <ProgressBar doneCount={doneCount} itemCount={itemCount} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: 14 },
  summary: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  caption: { flexGrow: 1, flexBasis: 88 },
  longTitle: { fontSize: 17, lineHeight: 22 },
  parkRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  parkName: { flex: 1 },
});
