import type { ReactElement } from 'react';
import { t } from '../../../i18n';
import type { Detour, StopCategory, UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { FACT_SEPARATOR } from '../../../shared/format/joinFacts';
import { useFontScale, useIsLargeText } from '../../../shared/hooks/useFontScale';
import { typography } from '../../../shared/theme';
import { formatDetour, formatExit, isLongDetour, isMeasured } from '../../places/utils/detourSummary';
import { isCampsite } from '../../places/utils/placeType';
import type { ListedStop } from '../utils/listedStops';

interface DetourLineProps {
  stop: ListedStop;
  category: StopCategory;
  /** Undefined while it loads, and null when it failed to. */
  detour: Detour | null | undefined;
  units: UnitSystem;
  /** Keeps the row's height constant while the detour loads. */
  reservedLineCount: number;
}

interface DetourText {
  prefix: string | null;
  text?: string;
  isWarning?: boolean;
}

function describeDetour({ stop, category, detour, units }: DetourLineProps): DetourText {
  const { place, waypoint } = stop;
  const areHookupsKnown = place.hookups !== 'unknown';
  const showsHookups = category === 'overnight' && (areHookupsKnown || isCampsite(place));
  const prefix = showsHookups ? t(`places.hookups.${place.hookups}`) : formatExit((waypoint ?? detour)?.exitNumber);
  if (waypoint) {
    return { prefix, text: t('places.detour.none') };
  }
  if (detour === undefined) {
    return { prefix };
  }
  if (detour?.block) {
    return { prefix: null, text: t('places.fit.blocked'), isWarning: true };
  }
  if (!isMeasured(detour)) {
    return { prefix, text: t('places.detour.unavailable') };
  }
  const values = formatDetour(detour, units);
  if (isLongDetour(detour, stop, category)) {
    // The warning needs the width that "Hookups not listed" would take.
    const knownPrefix = showsHookups && !areHookupsKnown ? null : prefix;
    return { prefix: knownPrefix, text: t('places.detour.long', values), isWarning: true };
  }
  return { prefix, text: t(showsHookups ? 'places.detour.distance' : 'places.detour.distanceAndDuration', values) };
}

/** The hookups of a campsite or the exit of any other stop, then the detour. */
export function DetourLine(props: DetourLineProps): ReactElement {
  const minHeight = typography.body.lineHeight * useFontScale() * props.reservedLineCount;
  const isLargeText = useIsLargeText();
  // With large text the detour alone can need two lines, so it wraps wherever it must.
  const separator = props.reservedLineCount > 1 && !isLargeText ? '\n' : FACT_SEPARATOR;
  const { prefix, text, isWarning } = describeDetour(props);
  return (
    <AppText color="textSecondary" style={{ minHeight }}>
      {prefix}
      {prefix && text && separator}
      {isWarning ? (
        <AppText variant="labelStrong" color="warning">
          <Icon name="alert" size={14} color="warning" /> {text}
        </AppText>
      ) : (
        text
      )}
    </AppText>
  );
}
