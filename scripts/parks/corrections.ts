import type { Park } from '@/domain/park';

type Correction = Partial<Pick<Park, 'name' | 'address' | 'district' | 'neighbourhood' | 'ward'>>;

/** The park list gives these parks a mainland address. */
const ON_THE_ISLANDS: Correction = { address: 'Toronto Islands' };

/** Values that replace those of the source files, by park id. */
export const PARK_CORRECTIONS: Record<string, Correction> = {
  // The locations file misspells these names or appends a building or a second name.
  'p-0081': { name: 'De Grassi St Parkette' },
  'p-0306': { name: 'Withrow Park' },
  'p-0883': { name: 'Port Union Community Recreation Centre Park' },
  'p-1685': { name: 'Keele Reservoir' },
  'p-2690': { name: 'Cy Townsend Park' },
  'p-3522': { name: 'Pringdale Ravine' },
  'p-3715': { name: '45 Dalhousie St Park' },
  'p-3873': { name: 'Gwynne Avenue Parkette' },

  // The point of Thackeray Park is outside every boundary; the locations file gives its district.
  'p-1482': { district: 'Etobicoke York', neighbourhood: null, ward: null },

  'p-2024': ON_THE_ISLANDS,
  'p-2541': ON_THE_ISLANDS,
  'p-2543': ON_THE_ISLANDS,
  'p-2725': ON_THE_ISLANDS,
  'p-2744': ON_THE_ISLANDS,
  'p-3536': ON_THE_ISLANDS,
};

/** GeoNames puts the centre of M7Y, a business reply code, 13 km from the area that contains it. */
export const OMITTED_POSTAL_PREFIXES = ['M7Y'];
