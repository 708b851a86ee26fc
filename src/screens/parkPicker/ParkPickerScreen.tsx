import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ParkChoiceNotices } from '@/components/ParkChoiceNotices';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { PARK_ROOM_STATEMENT } from '@/constants/cityProgram';
import { SPACING } from '@/constants/theme';
import { findPark } from '@/data/parks';
import { describeType } from '@/domain/parkMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useRequest } from '@/hooks/useRequest';
import { useSectionNavigation } from '@/hooks/useSectionNavigation';
import type { ScreenProps } from '@/navigation/routes';

import { ChoiceBar } from './ChoiceBar';
import { DistanceSheet } from './DistanceSheet';
import { DistrictSheet } from './DistrictSheet';
import { NearbyParks } from './NearbyParks';
import { NoMatches } from './NoMatches';
import { ParkFilters, type FilterSheet } from './ParkFilters';
import { ParkList, type ParkListRef } from './ParkList';
import { SearchField, type SearchFieldRef } from './SearchField';
import { useDistanceSort } from './useDistanceSort';
import { useParkSections } from './useParkSections';

/** With less height than this above the keyboard, only the choices, search and results show. */
const COMPACT_HEIGHT = 540;

export function ParkPickerScreen({ navigation, route }: ScreenProps<'ParkPicker'>): ReactNode {
  const { requestId } = route.params;
  const request = useRequest(requestId);
  const { type, parkChoices } = request;
  const { continueFromSection } = useSectionNavigation(requestId);
  const { showSnackbar } = useFeedback();

  const [query, setQuery] = useState('');
  const [district, setDistrict] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<FilterSheet | null>(null);
  const distanceSort = useDistanceSort();
  const sections = useParkSections(query, { type, district, origin: distanceSort.origin });
  const searchRef = useRef<SearchFieldRef>(null);
  const listRef = useRef<ParkListRef>(null);

  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const isCompact = useWindowDimensions().height - keyboardHeight < COMPACT_HEIGHT && !openSheet;

  // Suggestions appear over the query that found the first choice, and give way to the next query.
  const [firstIdAtLastKeystroke, setFirstIdAtLastKeystroke] = useState<string>();
  const firstPark = parkChoices.first && findPark(parkChoices.first.parkId);
  const isSuggesting =
    firstPark && !parkChoices.second && (query === '' || firstIdAtLastKeystroke !== firstPark.id);

  function changeQuery(text: string): void {
    setQuery(text);
    setFirstIdAtLastKeystroke(firstPark?.id);
  }

  const handleEmptySlotPress = useCallback(() => {
    if (!firstPark) return searchRef.current?.focus();
    Keyboard.dismiss();
    setFirstIdAtLastKeystroke(undefined);
    listRef.current?.scrollToTop();
  }, [firstPark]);

  function handleContinue(): void {
    if (parkChoices.first) continueFromSection('parks');
    else showSnackbar({ message: 'Pick a park first, or go back to finish later' });
  }

  function clearFilters(): void {
    searchRef.current?.clear();
    setDistrict(null);
  }

  const openPark = useCallback(
    (parkId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ParkDetail', { requestId, parkId });
    },
    [navigation, requestId],
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <ParkChoiceNotices request={request} />
      <ParkFilters distanceSort={distanceSort} district={district} onOpenSheet={setOpenSheet} />
      {isSuggesting && <NearbyParks firstPark={firstPark} type={type} onOpenPark={openPark} />}
      {sections.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          Parks for {describeType(type)}. {PARK_ROOM_STATEMENT}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      header={<TopBar title="Parks" />}
      footer={!isCompact && <Button label="Save and continue" onPress={handleContinue} />}
    >
      <View style={styles.controls}>
        <ChoiceBar
          request={request}
          isCompact={isCompact}
          onOpenPark={openPark}
          onPressEmptySlot={handleEmptySlotPress}
        />
        <SearchField ref={searchRef} onChange={changeQuery} />
      </View>
      <ParkList
        ref={listRef}
        sections={sections}
        choices={parkChoices}
        origin={distanceSort.origin}
        header={!isCompact && listHeader}
        emptyState={
          <NoMatches
            query={query}
            district={district}
            isCompact={isCompact}
            onClear={clearFilters}
          />
        }
        bottomInset={keyboardHeight}
        onOpenPark={openPark}
      />
      {openSheet === 'distance' && (
        <DistanceSheet
          distanceSort={distanceSort}
          applicantPostalCode={request.applicant.postalCode}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'district' && (
        <DistrictSheet
          selectedDistrict={district}
          onSelect={setDistrict}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  listHeader: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
