/** The date on which the City published `SOURCE_FILES.parks`. Update it with every download. */
export const SOURCE_DATE = '2026-12-02';

export const SOURCE_FILES = {
  parks: 'toronto-parks-and-recreation-facilities.geojson',
  locations: 'toronto-recreation-locations.json',
  districts: 'toronto-community-councils.geojson',
  wards: 'toronto-wards-25.geojson',
  neighbourhoods: 'toronto-neighbourhoods-158.geojson',
  postalAreas: 'geonames-canada-fsa.csv',
};
