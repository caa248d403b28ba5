import type { Entitlement } from '../../shared/services/billing';
import { buildSavedEntitlement, hasProAccess } from './proAccess';
import { buildProEntitlement } from './testing/billingStub';

const getClockMs = (hours: number) => Date.UTC(2027, 0, 1) + hours * 3_600_000;
const getTimestamp = (hours: number) => new Date(getClockMs(hours)).toISOString();

function buildSaved(overrides: Partial<Entitlement> = {}, receivedAtHours = 0) {
  const entitlement = buildProEntitlement({ checkedAt: getTimestamp(0), expiresAt: getTimestamp(720), ...overrides });
  return buildSavedEntitlement(entitlement, getClockMs(receivedAtHours));
}

test.each<[string, Partial<Entitlement>, boolean]>([
  ['an unexpired subscription', {}, true],
  ['a subscription that expires now', { expiresAt: getTimestamp(1) }, false],
  ['the pro tier without an expiry', { expiresAt: null }, false],
  ['the free tier with a future expiry', { tier: 'free' }, false],
  ['an active trial', { expiresAt: null, trialEndsAt: getTimestamp(2) }, true],
  ['an ended trial', { expiresAt: null, trialEndsAt: getTimestamp(0.5) }, false],
  ['a malformed expiry', { expiresAt: 'soon' }, false],
])('access for %s', (_name, overrides, expected) => {
  expect(hasProAccess(buildSaved(overrides), getClockMs(1))).toBe(expected);
});

test('there is no access before the first check', () => {
  expect(hasProAccess(null, getClockMs(0))).toBe(false);
});

test('an entitlement is honoured for exactly 72 hours after its check', () => {
  expect(hasProAccess(buildSaved(), getClockMs(72))).toBe(true);
  expect(hasProAccess(buildSaved(), getClockMs(72) + 1)).toBe(false);
});

test('a clock rollback suspends access', () => {
  const saved = { ...buildSaved(), maxClockMs: getClockMs(70) };

  expect(hasProAccess(saved, getClockMs(1))).toBe(false);
});

test('a clock correction of one minute keeps access', () => {
  expect(hasProAccess(buildSaved(), getClockMs(0) - 60_000)).toBe(true);
});

test('a clock that was already behind at the check does not extend the 72 hours', () => {
  const saved = buildSaved({}, -1000);

  expect(hasProAccess(saved, getClockMs(-1000 + 71))).toBe(true);
  expect(hasProAccess(saved, getClockMs(-1000 + 73))).toBe(false);
});
