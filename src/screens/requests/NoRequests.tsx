import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

import { RequestsHeader } from './RequestsHeader';

export function NoRequests(): ReactNode {
  return (
    <ScrollView>
      <RequestsHeader />
      <EmptyState
        title="No requests yet"
        message="Prepare a request for a tree, bench or plaque in a Toronto park. Take your time: it saves as you go."
      >
        <View style={styles.privacy}>
          <Icon name="lock-closed-outline" size={18} />
          <Text color="textSecondary" style={styles.privacyText}>
            Your details stay on this phone
          </Text>
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  privacyText: { flexShrink: 1 },
});
