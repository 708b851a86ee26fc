import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { BadgeRow } from './Badge';
import { HeaderGradient } from './HeaderGradient';
import { ScrollScreen } from './ScrollScreen';
import { Text } from './Text';
import { TopBar } from './TopBar';

const CARD_OVERLAP = 22;
const MAX_HEADLINE_LENGTH = 30;
const MAX_TITLE_LINE_COUNT = 6;

interface HeroScreenProps {
  overline: string;
  title: string;
  badges?: ReactNode;
  illustration?: ReactNode;
  topBarTrailing?: ReactNode;
  footer?: ReactNode;
  /** The first child overlaps the header, so it must be opaque. */
  children: ReactNode;
}

/** A scrolling screen with a gradient header. */
export function HeroScreen(props: HeroScreenProps): ReactNode {
  const { overline, title, badges, illustration, topBarTrailing, footer, children } = props;
  return (
    <ScrollScreen
      header={<TopBar isTinted trailing={topBarTrailing} />}
      hasDarkHeader
      footer={footer}
      contentStyle={styles.scrollContent}
    >
      <HeaderGradient style={styles.hero}>
        <View style={styles.texts}>
          <Text variant="overline" color="onHeaderSecondary">
            {overline}
          </Text>
          <Text
            role="heading"
            variant={title.length > MAX_HEADLINE_LENGTH ? 'name' : 'headline'}
            color="onHeader"
            numberOfLines={MAX_TITLE_LINE_COUNT}
          >
            {title}
          </Text>
          {badges && (
            <View style={styles.badges}>
              <BadgeRow>{badges}</BadgeRow>
            </View>
          )}
        </View>
        {illustration}
      </HeaderGradient>
      <View style={styles.body}>{children}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { gap: 0, padding: 0, paddingTop: 0 },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.sm,
    paddingBottom: CARD_OVERLAP + 20,
  },
  texts: { flex: 1, gap: SPACING.xs },
  badges: { marginTop: 2 },
  body: { gap: SPACING.md, marginTop: -CARD_OVERLAP, padding: SPACING.lg, paddingTop: 0 },
});
