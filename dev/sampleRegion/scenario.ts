// The fixed features of the sample region, which the documentation and the browser tests rely on.
import type { Bounds } from '../../src/shared/geometry/bounds';
import type { Tags } from './osmDocument';
import type { SampleStop } from './stops';

export type TownLabelPair = [string, string];

export const FUEL_GAP_AREAS: Bounds[] = [
  // The second half of Denver to Moab.
  { south: 38.65, west: -110.5, north: 39.9, east: -107.05 },
  // Most of Reno to Salt Lake City.
  { south: 38.5, west: -119.2, north: 42, east: -112.7 },
];

export const RESTRICTED_ROADS: { towns: TownLabelPair; name?: string; restriction: Tags }[] = [
  { towns: ['Loma CO', 'Moab UT'], name: 'Dewey Bridge Road', restriction: { maxheight: `10'6"` } },
  { towns: ['Keystone CO', 'Georgetown CO'], restriction: { maxheight: `13'11"` } },
];

/** `side` is seen from the first town toward the second. */
export const FIXED_STOPS: { towns: TownLabelPair; stop: SampleStop }[] = [
  {
    towns: ['Idaho Springs CO', 'Georgetown CO'],
    stop: {
      side: 'right',
      offRoadMi: 0.2,
      tags: {
        amenity: 'fuel',
        name: 'Silver Plume Truck Stop',
        opening_hours: '24/7',
        phone: '+1 303-555-0142',
        'fuel:diesel': 'yes',
        'fuel:propane': 'yes',
        sanitary_dump_station: 'yes',
        shower: 'yes',
      },
    },
  },
  {
    towns: ['Frisco CO', 'Vail CO'],
    stop: {
      side: 'left',
      offRoadMi: 1.2,
      tags: {
        tourism: 'camp_site',
        name: 'Aspen Hollow Campground',
        maxlength: '35 ft',
        fee: 'yes',
        power_supply: 'no',
        phone: '+1 970-555-0135',
      },
    },
  },
  {
    towns: ['Edwards CO', 'Eagle CO'],
    stop: {
      side: 'right',
      offRoadMi: 0.8,
      tags: {
        tourism: 'caravan_site',
        name: 'Red Canyon RV Resort',
        fee: 'yes',
        stars: '4.5',
        maxlength: '65 ft',
        power_supply: 'yes',
        water_hookup: 'yes',
        sewer_hookup: 'yes',
        sanitary_dump_station: 'yes',
        shower: 'yes',
        internet_access: 'wlan',
        opening_hours: 'Mo-Sa 08:00-20:00; Su 09:00-17:00',
        phone: '+1 970-555-0118',
        website: 'https://example.com/red-canyon',
      },
    },
  },
  {
    towns: ['Eagle CO', 'Gypsum CO'],
    stop: {
      side: 'left',
      offRoadMi: 0.9,
      accessRestriction: { maxheight: `10'0"` },
      tags: {
        tourism: 'caravan_site',
        name: 'Old Trestle RV Park',
        fee: 'yes',
        power_supply: 'yes',
        phone: '+1 970-555-0106',
      },
    },
  },
  {
    towns: ['Gypsum CO', 'Glenwood Springs CO'],
    stop: {
      side: 'right',
      offRoadMi: 2.4,
      tags: {
        tourism: 'camp_site',
        name: 'Coffee Pot Dispersed Camping',
        fee: 'no',
        power_supply: 'no',
        caravans: 'yes',
        maxstay: '14 days',
      },
    },
  },
];
