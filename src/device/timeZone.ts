import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Written in native/TimeZoneCache.cpp. */
interface TimeZoneCache extends TurboModule {
  reset(): void;
}

/** Hermes keeps the zone that it started in. After this, `Date` has the phone's. */
export function rereadTimeZone(): void {
  TurboModuleRegistry.getEnforcing<TimeZoneCache>('TimeZoneCache').reset();
}
