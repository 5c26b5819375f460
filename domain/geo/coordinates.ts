import type { Position } from '../places/place';
import { roundTo } from '../units/quantities';

export type Coordinates = { position: Position } | { problem: string };

const NUMBER = '\\d+(?:[.,]\\d+)?';
/** Degrees, then perhaps minutes and seconds: 45.83, 45°49.95' or 45°49'57". */
const MARKED_ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?"?)?)?)?`;
/** Beside a compass letter the marks may be left out: 45 49 57 N. */
const ANGLE = `-?${NUMBER}(?:[ °'":]+${NUMBER}){0,2}[ °'"]*`;
const BETWEEN = '[ ,;/]';

const WHOLE_TEXT_FORMS = [
  new RegExp(`^(${MARKED_ANGLE})${BETWEEN}+(${MARKED_ANGLE})$`),
  new RegExp(`^(${ANGLE}[NSEW])${BETWEEN}*(${ANGLE}[NSEW])$`),
  new RegExp(`^([NSEW] ?${ANGLE})${BETWEEN}*([NSEW] ?${ANGLE})$`),
];

// In a link or a message, only angles with minutes or several decimals count.
const DECIMAL = '-?\\d{1,3}\\.\\d{3,}';
const FINE_ANGLE = `(?:${DECIMAL}°?|\\d{1,3}° ?${NUMBER}'(?: ?${NUMBER}"?)?)`;
const INSIDE_TEXT_FORMS = [
  // A Google Maps link gives the centre of its view first, and then this, its pin.
  new RegExp(`!3D(${DECIMAL})!4D(${DECIMAL})`),
  new RegExp(`\\b(${FINE_ANGLE} ?[NS])${BETWEEN}*(${FINE_ANGLE} ?[EW])\\b`),
  new RegExp(`(?:^| )([NS] ?${FINE_ANGLE})${BETWEEN}+([EW]? ?${FINE_ANGLE})`),
  new RegExp(
    `(?:^|[^\\d.])(${DECIMAL})(?:${BETWEEN}|%2C|&M?LON=)+(${DECIMAL}(?: ?W(?![\\w/]))?)`,
  ),
];

/** "27 12" is more likely a date, and "45,6" one number. */
const TWO_WHOLE_NUMBERS = /^\d+[ ,/]\d+$/;

/** The point that the text gives, why it gives none, or nothing if it is other text. */
export function readCoordinates(text: string): Coordinates | undefined {
  const tidied = tidy(text);
  const [, first, second] =
    [...WHOLE_TEXT_FORMS, ...INSIDE_TEXT_FORMS]
      .map(form => form.exec(tidied))
      .find(Boolean) ?? [];
  if (!first || !second || TWO_WHOLE_NUMBERS.test(tidied)) {
    return undefined;
  }
  return /[EW]/.test(first)
    ? toPosition(second, first)
    : toPosition(first, second);
}

function tidy(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/^\s*GEO:([^,]+,[^,;?]+)(?!.*Q=).*/, '$1')
    .replace(/^\s*LAT[A-Z]*[.:= ]*(.*)\b(?:LON|LNG)[A-Z]*[.:= ]*/, '$1 ')
    .replace(/[\s()[\]，\u200e]+/g, ' ')
    .trim();
}

function toPosition(northing: string, easting: string): Coordinates {
  if (/[EW]/.test(northing) || /[NS]/.test(easting)) {
    return { problem: 'Give one of N and S, and one of E and W.' };
  }
  const [lat, lng] = [toDegrees(northing), toDegrees(easting)];
  if (lat === undefined || lng === undefined) {
    return { problem: 'Minutes and seconds must be below 60.' };
  }
  if (Math.abs(lat) > 90) {
    return { problem: 'The latitude comes first, and is from −90 to 90.' };
  }
  return Math.abs(lng) > 180
    ? { problem: 'The longitude must be from −180 to 180.' }
    : { position: { lat, lng } };
}

function toDegrees(angle: string): number | undefined {
  const numbers = angle.match(new RegExp(NUMBER, 'g')) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = numbers.map(number =>
    Number(number.replace(',', '.')),
  );
  const sign = /[-SW]/.test(angle) ? -1 : 1;
  return minutes < 60 && seconds < 60
    ? sign * roundTo(degrees + minutes / 60 + seconds / 3600, 6)
    : undefined;
}
