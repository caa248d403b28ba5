import { t } from '../../../i18n';
import type { PlaceSummary, RestrictionKind, Rig, StopBlock } from '../../../shared/api/types';
import {
  describeRestriction,
  formatClearance,
  formatInches,
  formatLength,
  formatWeight,
} from '../../../shared/format/dimensions';
import { isCampsite } from './placeType';

const LIMIT_FORMATTERS = {
  length: formatLength,
  height: formatClearance,
  width: formatClearance,
  weight: formatWeight,
};
/** In feet, inches and pounds. They absorb unit conversion error, and equal the server's. */
const TOLERANCES = { length: 0.005, height: 0.005, width: 0.005, weight: 0.5 };

export interface PlaceFit {
  status: 'fits' | 'unknown' | 'blocked';
  title: string;
  message: string;
}

/** The server's result for the rig that it was given. */
interface ServerFitCheck {
  block?: StopBlock | null;
  blockReason?: string | null;
}

interface ListedRestriction {
  kind: keyof typeof LIMIT_FORMATTERS;
  value: number;
  rigValue: number;
}

function formatRigValues(rig: Rig): Record<ListedRestriction['kind'], string> {
  return {
    height: formatInches(rig.heightIn, rig.units),
    width: formatInches(rig.widthIn, rig.units),
    length: formatLength(rig.lengthFt, rig.units),
    weight: formatWeight(rig.weightLb, rig.units),
  };
}

/** "35 ft limit, your rig is 40 ft". */
function describeBlock({ cause, restriction }: StopBlock, rig: Rig): string {
  if (restriction === null) {
    return t('places.fit.noAccess');
  }
  const isOwnRestriction = cause === 'place_restriction';
  const description =
    isOwnRestriction && restriction.kind === 'length' && restriction.value !== null
      ? t('places.fit.lengthLimit', { limit: formatLength(restriction.value, rig.units) })
      : describeRestriction(restriction, rig.units);
  const rigValues: Partial<Record<RestrictionKind, string>> = formatRigValues(rig);
  const rigValue = rigValues[restriction.kind];
  const reason =
    rigValue === undefined ? description : t('places.fit.withRigValue', { restriction: description, rigValue });
  return isOwnRestriction ? reason : t('places.fit.onAccessRoad', { reason });
}

function listRestrictions(place: PlaceSummary, rig: Rig): ListedRestriction[] {
  return [
    { kind: 'length', value: place.maxLengthFt, rigValue: rig.lengthFt },
    { kind: 'height', value: place.maxHeightIn, rigValue: rig.heightIn },
    { kind: 'width', value: place.maxWidthIn, rigValue: rig.widthIn },
    { kind: 'weight', value: place.maxWeightLb, rigValue: rig.weightLb },
  ].filter((restriction): restriction is ListedRestriction => typeof restriction.value === 'number');
}

/** For a rig that has changed since the server's check. */
export function listExceededRestrictions(place: PlaceSummary, rig: Rig): ListedRestriction[] {
  return listRestrictions(place, rig).filter(({ kind, value, rigValue }) => rigValue > value + TOLERANCES[kind]);
}

function describeComparisons(restrictions: ListedRestriction[], rig: Rig): string[] {
  return restrictions.map(({ kind, value, rigValue }) =>
    t(`places.fit.comparisons.${kind}`, {
      limit: LIMIT_FORMATTERS[kind](value, rig.units),
      rigValue: formatRigValues(rig)[kind],
    }),
  );
}

/** Words the fit check. A place fits only when it lists a maximum length: an absent value is unknown. */
export function describePlaceFit(place: PlaceSummary, { block, blockReason }: ServerFitCheck, rig: Rig): PlaceFit {
  const restrictions = listRestrictions(place, rig);
  const blockMessage = block
    ? describeBlock(block, rig)
    : (blockReason ?? describeComparisons(listExceededRestrictions(place, rig), rig).join(' '));
  if (blockMessage !== '') {
    return { status: 'blocked', title: t('places.fit.blocked'), message: blockMessage };
  }
  const comparisons = describeComparisons(restrictions, rig);
  if (restrictions.some(({ kind }) => kind === 'length')) {
    return { status: 'fits', title: t('places.fit.fits'), message: comparisons.join(' ') };
  }
  return {
    status: 'unknown',
    title: t(restrictions.length === 0 ? 'places.fit.unknown' : 'places.fit.lengthUnknown'),
    message: [...comparisons, t(isCampsite(place) ? 'places.fit.callAhead' : 'places.fit.checkSigns')].join(' '),
  };
}
