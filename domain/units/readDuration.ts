const AMOUNT = String.raw`(\d+(?:[.,]\d+)?|^[.,]\d+)`;
/** A last number needs no unit, as in "3h30" and "24m35". */
const SIXTIETHS = String.raw`(?:([0-5]?\d)$)?`;
const WITH_UNITS = new RegExp(
  `^(?:${AMOUNT}d(?:ays?)?)?(?:${AMOUNT}h(?:(?:ou)?rs?)?${SIXTIETHS})?` +
    `(?:${AMOUNT}(?:m(?:in(?:ute)?s?)?|['’′])${SIXTIETHS})?` +
    `(?:${AMOUNT}(?:s(?:ec(?:ond)?s?)?|["”]|['’′]{2}))?$`,
);
/** As in "1 hr, 30 min." and "1 hour and 30 minutes". */
const AFTER_UNIT = /([a-z])[.,:]*(?: and\b)?/g;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?$/;

/**
 * The seconds that a time with units or colons can mean. "24:35" gives two
 * readings: hours and minutes first, then minutes and seconds.
 */
export function durationReadings(typed: string): number[] {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(AFTER_UNIT, '$1')
    .replace(/\s*(\D)\s*/g, '$1');

  const [, first, second, third] = CLOCK.exec(text) ?? [];
  if (first) {
    const sixtieths = Number(first) * 60 + Number(second);
    return third
      ? [sixtieths * 60 + Number(third)]
      : [sixtieths * 60, sixtieths];
  }

  const [whole, ...parts] = WITH_UNITS.exec(text) ?? [];
  const [
    days = 0,
    hours = 0,
    pastHour = 0,
    minutes = 0,
    pastMinute = 0,
    seconds = 0,
  ] = parts.map((part = '0') => Number(part.replace(',', '.')));
  const allMinutes = (days * 24 + hours) * 60 + pastHour + minutes;
  return whole ? [Math.round(allMinutes * 60 + pastMinute + seconds)] : [];
}
