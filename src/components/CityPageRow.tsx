import type { ReactNode } from 'react';

import { CITY_PROGRAM_URL } from '@/constants/cityProgram';
import { useOpenLink } from '@/hooks/useOpenLink';

import { Row } from './ui/Row';

export function CityPageRow({ title = 'The City’s program page' }: { title?: string }): ReactNode {
  const openLink = useOpenLink();
  return (
    <Row
      role="link"
      icon="open-outline"
      title={title}
      subtitle="Current form, fees and full parks"
      onPress={() => openLink(CITY_PROGRAM_URL)}
    />
  );
}
