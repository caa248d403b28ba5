export const car = {
  emptyTrips: 'Plan a trip on your phone',
  locationMessage: 'When you’re parked, allow Pullthru to use your location on your phone.',
  moreWarnings_one: '{{title}}, and {{count}} more warning',
  moreWarnings_other: '{{title}}, and {{count}} more warnings',
  moreWarnings_zero: '{{title}}',
  ok: 'OK',
  overview: 'Overview',
  planning: 'Planning your route',
  proMessage: 'Turn-by-turn directions are part of Pullthru Pro.',
  proTitle: 'Pro isn’t active',
  routes: 'Routes',
  trips: 'Trips',
} as const;
