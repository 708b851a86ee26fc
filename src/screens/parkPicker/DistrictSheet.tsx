import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RadioRow } from '@/components/ui/ChoiceRows';
import { Sheet } from '@/components/ui/Sheet';
import { PARK_DATA } from '@/data/parks';
import { listDistricts } from '@/domain/parkList';

export const ALL_DISTRICTS_LABEL = 'All districts';

interface DistrictSheetProps {
  selectedDistrict: string | null;
  onSelect: (district: string | null) => void;
  onClose: () => void;
}

export function DistrictSheet(props: DistrictSheetProps): ReactNode {
  const { selectedDistrict, onSelect, onClose } = props;
  return (
    <Sheet title="District" onClose={onClose}>
      <View role="radiogroup" aria-label="District">
        {[null, ...listDistricts(PARK_DATA.parks)].map((district) => (
          <RadioRow
            key={district ?? ALL_DISTRICTS_LABEL}
            title={district ?? ALL_DISTRICTS_LABEL}
            isChecked={district === selectedDistrict}
            onPress={() => {
              onSelect(district);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
