import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { joinPresent } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface NoticeProps {
  message: string;
  title?: string;
  /** A screen reader announces a `warning` or an `error` when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  const defaultIcon = isAlert ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isAlert ? joinPresent([title, message], '. ') : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={foreground} />
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary">{message}</Text>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={foreground} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
  // Cancels the button's own padding so that its label aligns with the message.
  action: { alignSelf: 'flex-start', marginStart: -SPACING.sm, marginBottom: -SPACING.md },
});
