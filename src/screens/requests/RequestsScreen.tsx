import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { INDEPENDENCE_STATEMENT } from '@/constants/cityProgram';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { useAppState } from '@/hooks/useAppStore';
import { createStylesHook } from '@/hooks/useColors';
import type { ScreenProps } from '@/navigation/routes';

import { NoRequests } from './NoRequests';
import { RequestListItem } from './RequestListItem';
import { RequestsHeader } from './RequestsHeader';

// Scroll anchoring would hide a new request above the top of the list.
const SCROLL_ANCHORING = { disabled: true };

function renderItem({ item }: ListRenderItemInfo<string>): ReactElement {
  return <RequestListItem requestId={item} />;
}

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requestIds = useAppState((state) => state.requestIds);
  const unreadableRequestIds = useAppState((state) => state.unreadableRequestIds);
  const listedIds = [...requestIds, ...unreadableRequestIds];

  return (
    <Screen
      hasDarkHeader
      header={<View style={[styles.statusBar, { height: insets.top }]} />}
      footer={
        <>
          <Button
            label="New request"
            icon="add"
            onPress={() => navigation.navigate('NewRequest')}
          />
          <Text
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.disclaimer}
          >
            {INDEPENDENCE_STATEMENT}
          </Text>
        </>
      }
    >
      {listedIds.length === 0 ? (
        <NoRequests />
      ) : (
        <FlashList
          data={listedIds}
          keyExtractor={(requestId) => requestId}
          renderItem={renderItem}
          ListHeaderComponent={<RequestsHeader isCompact />}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  statusBar: { backgroundColor: colors.headerStart },
  disclaimer: { textAlign: 'center' },
}));
