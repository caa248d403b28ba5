import { expect } from '@playwright/test';
import { buildRequest, passesOffset, test } from './fixtures';
import { CENTER } from './layouts';
import { AVOIDED_CASES, PASSED_CASES, REFUSED_CASES } from './routeCases';
import { WARNING_CASES } from './warningCases';

const MAX_GAP_MI = 0.03;

for (const routeCase of AVOIDED_CASES) {
  test(`a route avoids ${routeCase.title}`, async ({ client }) => {
    const route = await client.planRoute(buildRequest(routeCase));

    expect(passesOffset(route, routeCase.layout, CENTER)).toBe(false);
    expect(
      route.warnings.filter((warning) => warning.kind === 'ends_short' && warning.distanceMi > MAX_GAP_MI),
    ).toEqual([]);
  });
}

for (const routeCase of PASSED_CASES) {
  test(`a route passes ${routeCase.title}`, async ({ client }) => {
    const route = await client.planRoute(buildRequest(routeCase));

    expect(passesOffset(route, routeCase.layout, CENTER)).toBe(true);
  });
}

for (const { message, legIndex = 0, ...routeCase } of REFUSED_CASES) {
  test(`a refusal explains ${routeCase.title}`, async ({ client }) => {
    const { refusal } = await client.requestRoute(buildRequest(routeCase));

    expect(refusal).toMatchObject({ message: expect.stringContaining(message), legIndex });
  });
}

for (const { warnings, ...routeCase } of WARNING_CASES) {
  test(`a route ${warnings.length > 0 ? 'warns' : 'does not warn'} of ${routeCase.title}`, async ({ client }) => {
    const route = await client.planRoute(buildRequest(routeCase));

    expect(route.warnings).toMatchObject(warnings);
  });
}
