import { useMemo, type ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { LIMITED_FONT_SCALE } from '@/constants/theme';
import { PARK_DATA } from '@/data/parks';
import { formatDistance, getDistanceKm } from '@/domain/distance';
import type { Park } from '@/domain/park';
import { suggestSecondChoices } from '@/domain/parkChoices';
import type { RequestType } from '@/domain/request';

interface NearbyParksProps {
  firstPark: Park;
  type: RequestType;
  onOpenPark: (parkId: string) => void;
}

export function NearbyParks({ firstPark, type, onOpenPark }: NearbyParksProps): ReactNode {
  const parks = useMemo(
    () => suggestSecondChoices(firstPark, PARK_DATA.parks, type),
    [firstPark, type],
  );
  return (
    <>
      <SectionHeading variant="bodyMedium">Near your 1st choice</SectionHeading>
      <RowGroup>
        {parks.map((park) => {
          const distance = formatDistance(getDistanceKm(firstPark, park));
          return (
            <Row
              key={park.id}
              title={park.name}
              accessibilityLabel={`${park.name}, ${distance} from ${firstPark.name}`}
              trailing={
                <>
                  <Text
                    variant="label"
                    color="textSecondary"
                    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  >
                    {distance}
                  </Text>
                  <Icon name="chevron-forward" size={18} color="outline" />
                </>
              }
              onPress={() => onOpenPark(park.id)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
