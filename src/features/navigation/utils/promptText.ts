import { t } from '../../../i18n';
import type { Maneuver, RouteWarning, UnitSystem, Waypoint } from '../../../shared/api/types';
import { roundDownClearance } from '../../../shared/format/dimensions';
import { formatNumber, formatShortNumber } from '../../../shared/format/number';
import { roundManeuverDistance } from '../../../shared/format/travel';
import { INCHES_PER_FOOT, METERS_PER_INCH } from '../../../shared/format/units';
import type { ManeuverPrompt, Prompt, ReplanFailure, ReplanReason } from '../machine/types';

/** A nearer hazard is announced without a distance. */
const MIN_WARNING_DISTANCE_MI = 0.03;

/** "500 feet", "half a mile", "1.5 kilometers". */
function formatSpokenDistance(distanceMi: number, units: UnitSystem): string {
  const { value, unit } = roundManeuverDistance(distanceMi, units);
  if (unit === 'mi' && value <= 0.7) {
    return t(value <= 0.3 ? 'navigation.speech.quarterMile' : 'navigation.speech.halfMile');
  }
  const count = Math.round(value * 2) / 2;
  return t(`navigation.speech.distances.${unit}`, { count, value: formatShortNumber(count) });
}

function formatSpokenClearance(clearanceIn: number, units: UnitSystem): string {
  const heightIn = roundDownClearance(clearanceIn, units);
  if (units === 'metric') {
    const count = heightIn * METERS_PER_INCH;
    return t('navigation.speech.distances.m', { count, value: formatNumber(count, 2) });
  }
  const inches = Math.round(heightIn);
  return t('navigation.speech.feetAndInches', {
    feet: Math.floor(inches / INCHES_PER_FOOT),
    count: inches % INCHES_PER_FOOT,
  });
}

function lowercaseFirstLetter(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}

function getInstruction(maneuver: Maneuver, stop: Waypoint): string {
  return maneuver.kind === 'arrive' ? t('navigation.speech.arriving', { name: stop.name }) : maneuver.spokenInstruction;
}

function formatFollowingInstruction(maneuver: Maneuver, stop: Waypoint): string {
  return t('navigation.speech.then', { instruction: lowercaseFirstLetter(getInstruction(maneuver, stop)) });
}

function formatManeuver({ stage, maneuver, distanceMi, isChained, stop }: ManeuverPrompt, units: UnitSystem): string {
  if (isChained) {
    return formatFollowingInstruction(maneuver, stop);
  }
  const instruction = getInstruction(maneuver, stop);
  const distance = formatSpokenDistance(distanceMi, units);
  if (stage === 'follow') {
    return t('navigation.speech.follow', { distance });
  }
  return stage === 'final' && maneuver.kind !== 'arrive'
    ? instruction
    : t('navigation.speech.inDistance', { distance, instruction: lowercaseFirstLetter(instruction) });
}

function formatManeuverPrompt(prompt: ManeuverPrompt, units: UnitSystem): string {
  const text = formatManeuver(prompt, units);
  return prompt.following === null ? text : `${text} ${formatFollowingInstruction(prompt.following, prompt.stop)}`;
}

function formatWarningPrompt(warning: RouteWarning, distanceMi: number, units: UnitSystem): string {
  const height = warning.kind === 'low_clearance' ? formatSpokenClearance(warning.heightIn, units) : '';
  const hazard = t(`navigation.speech.hazards.${warning.kind}`, { height });
  return distanceMi < MIN_WARNING_DISTANCE_MI
    ? t('navigation.speech.warningHere', { hazard })
    : t('navigation.speech.warning', { hazard, distance: formatSpokenDistance(distanceMi, units) });
}

export function describeReplanFailure(reason: ReplanReason, failure: ReplanFailure): string {
  return `${t(`navigation.replan.causes.${failure}`)} ${t(`navigation.replan.advice.${reason}`)}`;
}

function formatPrompt(prompt: Prompt, units: UnitSystem): string {
  switch (prompt.kind) {
    case 'depart':
      return prompt.preparation
        ? t(`navigation.speech.${prompt.preparation}`, {
            instruction: lowercaseFirstLetter(prompt.maneuver.spokenInstruction),
          })
        : prompt.maneuver.spokenInstruction;
    case 'maneuver':
      return formatManeuverPrompt(prompt, units);
    case 'warning':
      return formatWarningPrompt(prompt.warning, prompt.distanceMi, units);
    case 'fuelGap':
      return t('navigation.speech.fuelGap', {
        name: prompt.notice.stationName,
        gap: formatSpokenDistance(prompt.notice.gapMi, units),
        distance: formatSpokenDistance(prompt.distanceMi, units),
      });
    case 'arrival':
      return t('navigation.speech.arrival', { name: prompt.stop.name });
    case 'rejoined':
    case 'signalLost':
      return t(`navigation.speech.${prompt.kind}`);
    case 'replanning':
      return t(`navigation.replan.progress.${prompt.reason}`);
    case 'replanFailed':
      return describeReplanFailure(prompt.reason, prompt.failure);
  }
}

/** Equal sentences, as for two hairpins at the same rounded distance, are spoken once. */
export function formatUtterance(prompts: Prompt[], units: UnitSystem): string {
  return [...new Set(prompts.map((prompt) => formatPrompt(prompt, units)))].join(' ');
}
