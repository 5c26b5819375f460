import type { GradeScale } from '../units/grades';
import type { Units } from '../units/quantities';
import { describeFacts } from './describeFacts';
import { formatElevation } from './elevation';
import { PLACE_KIND_LABELS, type Place } from './place';

/** About a metre. */
const DECIMALS = 5;

const XML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

/** Finds the id in a shared text, even once a one-line box has dropped its line breaks. */
export function placeIdIn(text: string): string | undefined {
  return /Shared from Ridgeward, place ([A-Za-z0-9][\w-]{0,127})/.exec(
    text,
  )?.[1];
}

export function asSharedText(
  place: Place,
  units: Units,
  scale: GradeScale,
): string {
  const { name, kind, elevationM, isElevationEstimate, lat, lng } = place;
  const height =
    elevationM === undefined
      ? []
      : [formatElevation(elevationM, isElevationEstimate, units)];
  return [
    [name, PLACE_KIND_LABELS[kind], ...height].join(' · '),
    factsLine(place, units, scale),
    `${lat.toFixed(DECIMALS)}, ${lng.toFixed(DECIMALS)}`,
    place.credit,
    `Shared from Ridgeward, place ${place.id}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** A GPX 1.1 file with one waypoint. A watch would take an estimated height for exact, so it has none. */
export function asWaypointFile(
  place: Place,
  units: Units,
  scale: GradeScale,
): { name: string; mimeType: string; content: string } {
  const { name, kind, elevationM, isElevationEstimate, lat, lng } = place;
  const content = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Ridgeward" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <wpt lat="${lat.toFixed(DECIMALS)}" lon="${lng.toFixed(DECIMALS)}">`,
    ...element('ele', isElevationEstimate ? undefined : elevationM?.toFixed(0)),
    ...element('name', name),
    ...element('cmt', factsLine(place, units, scale)),
    ...element('desc', place.description),
    ...element('src', place.credit),
    ...element('type', PLACE_KIND_LABELS[kind]),
    '  </wpt>',
    '</gpx>\n',
  ].join('\n');
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['place'];
  return {
    name: `${words.join('-')}.gpx`,
    mimeType: 'application/gpx+xml',
    content,
  };
}

function factsLine({ facts }: Place, units: Units, scale: GradeScale): string {
  const line = describeFacts(facts, units, scale).join(' · ');
  return line && `Its author says: ${line}`;
}

/** XML has no way to write control characters, so they are left out. */
function element(name: string, text: string | undefined): string[] {
  const safe = text
    ?.replace(/[^\P{Cc}\n\t]|[\p{Cs}\ufffe\uffff]/gu, '')
    .replace(/[&<>]/g, sign => XML_ESCAPES[sign] ?? sign);
  return safe ? [`    <${name}>${safe}</${name}>`] : [];
}
