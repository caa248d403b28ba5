export const trips = {
  title: {
    fromTo: '{{origin}} to {{destination}}',
    from: 'Trip from {{origin}}',
    to: 'Trip to {{destination}}',
    roundTrip: 'Round trip from {{origin}}',
    untitled: 'New trip',
  },
  errors: {
    tripLimit: 'You can keep up to {{limit}} trips. Delete one to make room.',
    tripDeleted: 'This trip was deleted.',
    tripChanged: 'This trip changed while we were planning. Try again.',
    notPlanned: 'Plan this trip first.',
    missingEndpoint: 'Choose a start and a destination first.',
  },
} as const;
