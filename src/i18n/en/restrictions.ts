export const restrictions = {
  kinds: {
    height: '{{value}} clearance',
    width: '{{value}} width limit',
    length: '{{value}} length limit',
    weight: '{{value}} weight limit',
    axle_load: '{{value}} axle limit',
    motor_vehicle_ban: 'motor vehicle ban',
    motorhome_ban: 'motorhome ban',
    trailer_ban: 'trailer ban',
    truck_ban: 'truck ban',
    ford: 'water crossing',
    rough_road: 'rough stretch',
  },
  onRoad: '{{description}} on {{roadName}}',
  unmeasured: 'low',
} as const;
