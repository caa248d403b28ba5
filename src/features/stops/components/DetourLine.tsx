import type { ReactElement } from 'react';
import { t } from '../../../i18n';
import type { Detour, StopCategory, UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { typography } from '../../../shared/theme';
import { useFontScale, useIsLargeText } from '../../places/hooks/useFontScale';
import { formatDetour, formatExit, isLongDetour, isMeasured } from '../../places/utils/detourSummary';
import { FACT_SEPARATOR } from '../../places/utils/joinFacts';
import type { ListedStop } from '../utils/listedStops';

interface DetourLineProps {
  stop: ListedStop;
  category: StopCategory;
  /** Undefined while it loads, and null when it failed to. */
  detour: Detour | null | undefined;
  units: UnitSystem;
}

function describeDetour({ stop, category, detour, units }: DetourLineProps): { text?: string; isWarning?: boolean } {
  if (stop.waypoint) {
    return { text: t('places.detour.none') };
  }
  if (detour === undefined) {
    return {};
  }
  if (!isMeasured(detour)) {
    return detour?.block
      ? { text: t('places.fit.blocked'), isWarning: true }
      : { text: t('places.detour.unavailable') };
  }
  return isLongDetour(detour, stop, category)
    ? { text: t(`places.detour.long.${category}`, formatDetour(detour, units)), isWarning: true }
    : { text: t(`places.detour.${category}`, formatDetour(detour, units)) };
}

/** The exit or hookups, then the detour. Its height is reserved while the detour loads. */
export function DetourLine(props: DetourLineProps): ReactElement {
  const { stop, category, detour } = props;
  const lineCount = useIsLargeText() ? 2 : 1;
  const minHeight = typography.body.lineHeight * useFontScale() * lineCount;
  const prefix =
    category === 'fuel' ? formatExit((stop.waypoint ?? detour)?.exitNumber) : t(`places.hookups.${stop.place.hookups}`);
  const { text, isWarning } = describeDetour(props);
  return (
    <AppText color="textSecondary" style={{ minHeight }}>
      {prefix}
      {prefix && text && FACT_SEPARATOR}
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
