import type { ReactNode } from 'react';

import { CityPageRow } from '@/components/CityPageRow';
import { TypeIllustration } from '@/components/illustrations/TypeIllustration';
import { RowGroup } from '@/components/ui/Card';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import {
  FINAL_SAY_STATEMENT,
  INDEPENDENCE_STATEMENT,
  PARK_ROOM_STATEMENT,
} from '@/constants/cityProgram';
import { PARK_DATA } from '@/data/parks';
import { formatLongDate } from '@/domain/dates';
import { useOpenLink } from '@/hooks/useOpenLink';

import { version } from '../../../package.json';
import { DeleteAllDataRow } from './DeleteAllDataRow';

const CITY_LICENCE_URL = 'https://open.toronto.ca/open-data-license/';
const GEONAMES_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

export function AboutScreen(): ReactNode {
  const openLink = useOpenLink();
  return (
    <HeroScreen
      overline={`Version ${version}`}
      title="About Heartwood"
      illustration={<TypeIllustration type="tree" size={76} isRound />}
    >
      <RowGroup>
        <Row icon="leaf-outline" title="Not a City app" subtitle={INDEPENDENCE_STATEMENT} />
        <Row
          icon="people-outline"
          title="The City has the final say"
          subtitle={FINAL_SAY_STATEMENT}
        />
        <CityPageRow />
      </RowGroup>

      <SectionHeading>Your privacy</SectionHeading>
      <RowGroup>
        <Row
          icon="lock-closed-outline"
          title="Your details stay on this phone"
          subtitle="Heartwood has no accounts, collects nothing and never connects to the internet. Your details leave only when you share, e-mail, print or copy them. Links open in your browser."
        />
        <Row
          icon="cloud-offline-outline"
          title="They are not backed up"
          subtitle="Your requests are left out of iCloud and Android backups, and removing the app erases them. To keep a copy, share the PDF with yourself."
        />
      </RowGroup>

      <SectionHeading>Where the parks come from</SectionHeading>
      <RowGroup>
        <Row
          role="link"
          icon="map-outline"
          title={`City park data of ${formatLongDate(PARK_DATA.sourceDate)}`}
          subtitle={`Contains information licensed under the Open Government Licence – Toronto. Data version ${PARK_DATA.version}.`}
          onPress={() => openLink(CITY_LICENCE_URL)}
        />
        <Row
          role="link"
          icon="navigate-outline"
          title="Distances"
          subtitle="Postal area centres from GeoNames (geonames.org), CC BY 4.0; Toronto rows only."
          onPress={() => openLink(GEONAMES_LICENCE_URL)}
        />
        <Row
          icon="help-circle-outline"
          title="A listed park may be full"
          subtitle={`${PARK_ROOM_STATEMENT} Heartwood leaves out golf courses, and hydro corridors for trees. Those are our own exclusions, not the City’s.`}
        />
      </RowGroup>

      <SectionHeading>Your data</SectionHeading>
      <DeleteAllDataRow />
    </HeroScreen>
  );
}
