import type { Side } from '../../src/shared/api/types';
import type { Tags } from './osmDocument';
import type { Random } from './random';

export interface SampleStop {
  tags: Tags;
  side: Side;
  offRoadMi: number;
  /** Restriction on the stop's only access road. */
  accessRestriction?: Tags;
}

interface StopKind {
  buildTags(random: Random): Tags;
  maxOffRoadMi: number;
  /** Mean distance between stops of this kind, on an interstate and on any other road. */
  spacingMi: { interstate: number; highway: number };
}

const MIN_OFF_ROAD_MI = 0.08;
const LOW_ACCESS_BRIDGE_PROBABILITY = 0.015;

const NAME_PREFIXES =
  'Antelope,Bear,Beaver,Blue Heron,Buckhorn,Cedar,Copper,Cottonwood,Coyote,Elk,Falcon,Fox,Granite,Hickory,Juniper,Larkspur,Lone Pine,Maple,Meadowlark,Mustang,Osprey,Otter,Quail,Sage,Sandstone,Shady,Sunset,Sycamore,Timber,Twin Oaks,Wagon Wheel,Willow'.split(
    ',',
  );
const NAME_SUFFIXES =
  'Bend,Bluff,Creek,Crossing,Falls,Flats,Grove,Hills,Lake,Meadows,Point,Ridge,River,Springs,Trail,Valley'.split(',');
const FUEL_BRANDS =
  'Bison Fuel,Brightway,Cardinal Gas,FillRight,Goldline,Milepost Market,Northstar Fuel,Prairie Pump,Redwing Express,Tumbleweed Gas'.split(
    ',',
  );

export function buildLocalityName(random: Random): string {
  return `${random.pickItem(NAME_PREFIXES)} ${random.pickItem(NAME_SUFFIXES)}`;
}

/** Keeps each tag with `probability`, since real records are sparse. */
function sampleTags(random: Random, probability: number, tags: Tags): Tags {
  return Object.fromEntries(Object.entries(tags).filter(() => random.getBoolean(probability)));
}

/** 555-0100 to 555-0199 are reserved for fiction. */
function buildPhoneNumber(random: Random): string {
  return `+1 ${random.pickItem([208, 308, 406, 435, 505, 575, 605, 719, 785, 928])}-555-0${random.getInteger(100, 199)}`;
}

function buildStationTags(random: Random): Tags {
  const brand = random.pickItem(FUEL_BRANDS);
  const independentName = `${buildLocalityName(random)} ${random.pickItem(['Fuel', 'Gas & Grocery', 'Service Station'])}`;
  return {
    amenity: 'fuel',
    ...(random.getBoolean(0.55) ? { brand, name: brand } : { name: independentName }),
    'fuel:diesel': random.pickItem(['yes', 'yes', 'yes', 'no', undefined, undefined]),
    ...sampleTags(random, 0.2, { 'fuel:propane': 'yes' }),
    ...sampleTags(random, 0.6, {
      phone: buildPhoneNumber(random),
      opening_hours: random.pickItem(['24/7', 'Mo-Su 05:00-23:00', 'Mo-Sa 06:00-21:00; Su 08:00-18:00']),
    }),
  };
}

function buildTruckStopTags(random: Random): Tags {
  return {
    amenity: 'fuel',
    name: `${buildLocalityName(random)} Truck Stop`,
    opening_hours: '24/7',
    phone: buildPhoneNumber(random),
    'fuel:diesel': 'yes',
    ...sampleTags(random, 0.5, { 'fuel:propane': 'yes', sanitary_dump_station: 'yes', shower: 'yes' }),
  };
}

function buildRvParkTags(random: Random): Tags {
  return {
    tourism: 'caravan_site',
    name: `${buildLocalityName(random)} ${random.pickItem(['RV Park', 'RV Park', 'RV Resort', 'RV Ranch'])}`,
    fee: 'yes',
    power_supply: 'yes',
    ...(random.getBoolean(0.65) && { water_hookup: 'yes', sewer_hookup: 'yes' }),
    ...sampleTags(random, 0.75, {
      phone: buildPhoneNumber(random),
      website: `https://example.com/parks/${random.getInteger(1000, 9999)}`,
      opening_hours: random.pickItem(['Mo-Su 08:00-20:00', 'Mo-Fr 07:30-18:00; Sa,Su 09:00-17:00']),
      shower: 'yes',
    }),
    ...sampleTags(random, 0.4, {
      maxlength: random.pickItem(['45 ft', '60 ft', '65 ft', '75 ft']),
      stars: random.pickItem(['3', '3.5', '4', '4.5', '5']),
      sanitary_dump_station: 'yes',
      internet_access: 'wlan',
    }),
  };
}

function buildCampgroundTags(random: Random): Tags {
  const isFree = random.getBoolean(0.4);
  const nameSuffix = random.pickItem(['Campground', isFree ? 'Dispersed Camping' : 'County Park', 'Recreation Area']);
  return {
    tourism: 'camp_site',
    name: `${buildLocalityName(random)} ${nameSuffix}`,
    fee: isFree ? 'no' : random.pickItem(['yes', 'yes', undefined]),
    power_supply: random.pickItem(['no', isFree ? 'no' : 'yes', undefined]),
    ...sampleTags(random, 0.5, { phone: buildPhoneNumber(random), drinking_water: 'yes', toilets: 'yes' }),
    ...sampleTags(random, 0.25, {
      maxlength: random.pickItem(['24 ft', '30 ft', '35 ft', '40 ft', '45 ft']),
      maxstay: random.pickItem(['7 days', '14 days']),
    }),
  };
}

function buildRestAreaTags(random: Random): Tags {
  return { highway: 'rest_area', name: `${buildLocalityName(random)} Rest Area`, fee: 'no', toilets: 'yes' };
}

function buildRetailerTags(random: Random): Tags {
  const brandTags = random.pickItem<Tags>([
    { name: 'Walmart Supercenter', shop: 'supermarket', 'brand:wikidata': 'Q483551' },
    { name: 'Cracker Barrel', amenity: 'restaurant', 'brand:wikidata': 'Q4492609' },
  ]);
  return { ...brandTags, phone: buildPhoneNumber(random), opening_hours: 'Mo-Su 06:00-22:00' };
}

const STOP_KINDS: StopKind[] = [
  { buildTags: buildStationTags, maxOffRoadMi: 0.95, spacingMi: { interstate: 11, highway: 30 } },
  { buildTags: buildTruckStopTags, maxOffRoadMi: 0.4, spacingMi: { interstate: 70, highway: 500 } },
  { buildTags: buildRvParkTags, maxOffRoadMi: 3, spacingMi: { interstate: 40, highway: 110 } },
  { buildTags: buildCampgroundTags, maxOffRoadMi: 4.8, spacingMi: { interstate: 35, highway: 70 } },
  { buildTags: buildRestAreaTags, maxOffRoadMi: 0.12, spacingMi: { interstate: 90, highway: 900 } },
  { buildTags: buildRetailerTags, maxOffRoadMi: 1.2, spacingMi: { interstate: 130, highway: 900 } },
];

/** Invents at most one stop for a road segment of `lengthMi`. */
export function generateStop(random: Random, lengthMi: number, isInterstate: boolean): SampleStop | undefined {
  const kind = STOP_KINDS.find(({ spacingMi }) =>
    random.getBoolean(lengthMi / (isInterstate ? spacingMi.interstate : spacingMi.highway)),
  );
  if (kind === undefined) {
    return undefined;
  }
  return {
    tags: kind.buildTags(random),
    side: random.pickItem<Side>(['left', 'right']),
    offRoadMi: MIN_OFF_ROAD_MI + (kind.maxOffRoadMi - MIN_OFF_ROAD_MI) * random.getFraction() ** 2,
    accessRestriction: random.getBoolean(LOW_ACCESS_BRIDGE_PROBABILITY) ? { maxheight: `11'0"` } : undefined,
  };
}
