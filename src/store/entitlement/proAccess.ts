import type { Entitlement } from '../../shared/services/billing';

const OFFLINE_VALIDITY_MS = 72 * 60 * 60 * 1000;
/** Network time corrections move a clock backward by less than this. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * 60 * 1000;

export interface SavedEntitlement {
  entitlement: Entitlement;
  /** How far the device clock was behind `checkedAt` when the entitlement was received. */
  clockLagMs: number;
  /** The highest device clock value observed since the entitlement was received. */
  maxClockMs: number;
}

export function buildSavedEntitlement(entitlement: Entitlement, clockMs: number): SavedEntitlement {
  return { entitlement, clockLagMs: Math.max(0, Date.parse(entitlement.checkedAt) - clockMs), maxClockMs: clockMs };
}

/**
 * True for an unexpired subscription or trial that was checked in the last 72 hours.
 * After a clock rollback the elapsed time is unknown, so the result is false until the next check.
 */
export function hasProAccess(saved: SavedEntitlement | null, clockMs: number): boolean {
  if (saved === null || clockMs < saved.maxClockMs - CLOCK_ROLLBACK_TOLERANCE_MS) {
    return false;
  }
  const { tier, expiresAt, trialEndsAt, checkedAt } = saved.entitlement;
  const nowMs = Math.max(clockMs, saved.maxClockMs) + saved.clockLagMs;
  const isInFuture = (timestamp: string | null): boolean => timestamp !== null && Date.parse(timestamp) > nowMs;
  const isCheckRecent = nowMs <= Date.parse(checkedAt) + OFFLINE_VALIDITY_MS;
  return isCheckRecent && ((tier === 'pro' && isInFuture(expiresAt)) || isInFuture(trialEndsAt));
}
