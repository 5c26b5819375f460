export type Units = 'metric' | 'imperial';

export interface Unit {
  symbol: string;
  /** How many of the stored, metric unit make one of this unit. */
  size: number;
  decimals: number;
  /** Whether `2:05` is a way to write 125 of it. */
  readsClock?: boolean;
}

function inBothSystems(unit: Unit): Record<Units, Unit> {
  return { metric: unit, imperial: unit };
}

function whole(symbol: string): Unit {
  return { symbol, size: 1, decimals: 0 };
}

const QUANTITIES = {
  year: inBothSystems(whole('')),
  days: inBothSystems(whole('')),
  reps: inBothSystems(whole('reps')),
  heartRate: inBothSystems(whole('bpm')),
  seconds: inBothSystems({ ...whole('s'), readsClock: true }),
  minutes: inBothSystems({ ...whole('min'), readsClock: true }),
  weightKg: {
    metric: { symbol: 'kg', size: 1, decimals: 1 },
    imperial: { symbol: 'lb', size: 0.45359237, decimals: 1 },
  },
  distanceKm: {
    metric: { symbol: 'km', size: 1, decimals: 2 },
    imperial: { symbol: 'mi', size: 1.609344, decimals: 2 },
  },
  distanceM: {
    metric: whole('m'),
    imperial: { symbol: 'mi', size: 1609.344, decimals: 2 },
  },
  elevationM: {
    metric: whole('m'),
    imperial: { symbol: 'ft', size: 0.3048, decimals: 0 },
  },
};

/** What a number measures. Its name ends in the unit that it is stored in. */
export type Quantity = keyof typeof QUANTITIES;

export function unitOf(quantity: Quantity, units: Units): Unit {
  return QUANTITIES[quantity][units];
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

/** Stored values keep enough decimals for 1,000 ft to come back as 1,000 ft. */
const STORED_DECIMALS = 3;

export function toStored(shown: number, unit: Unit): number {
  return roundTo(shown * unit.size, STORED_DECIMALS);
}

export function toShown(stored: number, unit: Unit): number {
  return roundTo(stored / unit.size, unit.decimals);
}
