import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import type { Route } from '../../../shared/api/types';
import { moveCoordinate } from '../../../shared/geometry/distance';
import type { PositionFix } from '../../../shared/services/device';
import { getArrival, getDeparture } from '../machine/progress';
import { createNavigationState, reduceNavigation } from '../machine/reduceNavigation';
import type { GuidancePlan, NavigationEffect, NavigationEvent, NavigationState, Prompt } from '../machine/types';
import { advanceRouteMile, FIX_INTERVAL_MS, simulateFix } from '../utils/simulatedFix';

const POSITION_NOISE_M = 15;
const COURSE_NOISE_DEG = 10;
const FRACTION_RESOLUTION = 2 ** 24;

/** One exact fix per second along a leg, then one parked at its end. They have no timestamps yet. */
export function listLegFixes(route: Route, legIndex = 0): PositionFix[] {
  const endMile = getArrival(route, legIndex).routeMile;
  const fixes = [];
  for (let mile = getDeparture(route, legIndex).routeMile; mile < endMile; mile = advanceRouteMile(route, mile)) {
    fixes.push(simulateFix(route, mile, 0));
  }
  return [...fixes, { ...simulateFix(route, endMile, 0), speedMps: 0 }];
}

/** Gaussian position error with a standard deviation of 15 m on each axis, and up to 10° of course error. */
export function createNoise(seed: number): (fix: PositionFix) => PositionFix {
  // The generator's first values barely depend on a small seed.
  const generator = xoroshiro128plus(seed).jump!();
  const getFraction = () => unsafeUniformIntDistribution(1, FRACTION_RESOLUTION, generator) / FRACTION_RESOLUTION;
  return (fix) => ({
    ...fix,
    ...moveCoordinate(fix, 360 * getFraction(), POSITION_NOISE_M * Math.sqrt(-2 * Math.log(getFraction()))),
    accuracyM: POSITION_NOISE_M,
    courseDeg: (fix.courseDeg! + COURSE_NOISE_DEG * (2 * getFraction() - 1) + 360) % 360,
  });
}

/** Runs the state machine on a simulated clock, and records its effects. */
export class SimulatedDrive {
  state: NavigationState;
  readonly effects: NavigationEffect[] = [];
  private clockMs = 0;
  private readonly distortFix: (fix: PositionFix) => PositionFix;

  constructor(plan: GuidancePlan, distortFix = (fix: PositionFix) => fix) {
    this.state = createNavigationState(plan, 0);
    this.distortFix = distortFix;
  }

  dispatchEvent(event: NavigationEvent): void {
    const { state, effects } = reduceNavigation(this.state, event);
    this.state = state;
    this.effects.push(...effects);
  }

  /** Sends one fix per second. Null stands for a second without a signal. */
  sendFixes(fixes: (PositionFix | null)[]): void {
    for (const fix of fixes) {
      this.clockMs += FIX_INTERVAL_MS;
      if (fix !== null) {
        this.dispatchEvent({ type: 'fix', fix: { ...this.distortFix(fix), timestampMs: this.clockMs } });
      }
    }
  }

  /** Drives each remaining leg from its start, parks at its stop for 10 seconds and presses Continue. */
  driveRemainingLegs(): void {
    const { plan, legIndex: firstLegIndex } = this.state;
    for (let legIndex = firstLegIndex; legIndex < plan.stops.length; legIndex++) {
      const fixes = listLegFixes(plan.route, legIndex);
      this.sendFixes([...fixes, ...Array(10).fill(fixes.at(-1))]);
      this.dispatchEvent({ type: 'continue' });
    }
  }

  listPrompts<Kind extends Prompt['kind']>(...kinds: Kind[]): Extract<Prompt, { kind: Kind }>[] {
    return this.effects
      .flatMap((effect) => (effect.type === 'speak' ? effect.prompts : []))
      .filter((prompt): prompt is Extract<Prompt, { kind: Kind }> => kinds.includes(prompt.kind as Kind));
  }

  countEffects(type: NavigationEffect['type']): number {
    return this.effects.filter((effect) => effect.type === type).length;
  }
}
