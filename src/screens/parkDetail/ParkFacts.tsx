import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { PARK_ROOM_STATEMENT } from '@/constants/cityProgram';
import { getParkPageUrl, type Park } from '@/domain/park';
import { formatEligibleTypes } from '@/domain/parkMessages';
import { joinPresent } from '@/domain/text';
import { useOpenLink } from '@/hooks/useOpenLink';

export function ParkFacts({ park }: { park: Park }): ReactNode {
  const openLink = useOpenLink();
  const ward = park.ward === null ? null : `Ward ${park.ward}`;
  return (
    <RowGroup>
      <Row
        icon="location-outline"
        title={park.address}
        subtitle={joinPresent([park.neighbourhood, ward], ' · ')}
      />
      <Row
        icon="leaf-outline"
        title={formatEligibleTypes(park)}
        subtitle={joinPresent([park.notes, PARK_ROOM_STATEMENT], ' ')}
      />
      <Row
        role="link"
        icon="open-outline"
        title="See this park on toronto.ca"
        onPress={() => openLink(getParkPageUrl(park))}
      />
    </RowGroup>
  );
}
