export const units = {
  distance: { imperial: '{{value}} mi', metric: '{{value}} km' },
  routeMile: { imperial: 'Mile {{value}}', metric: 'Km {{value}}' },
  feet: '{{value}} ft',
  feetAndInches: '{{feet}} ft {{inches}} in',
  feetAndInchesCompact: '{{feet}}′ {{inches}}″',
  meters: '{{value}} m',
  pounds: '{{value}} lb',
  kilograms: '{{value}} kg',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
} as const;
