const AMOUNT = String.raw`(\d+(?:[.,]\d+)?|[.,]\d+)`;
/** A number after the hours needs no unit, as in "3h30". */
const WITH_UNITS = new RegExp(
  `^(?:${AMOUNT}d(?:ays?)?)?(?:${AMOUNT}h(?:(?:ou)?rs?)?(?:([0-5]?\\d)$)?)?` +
    `(?:${AMOUNT}(?:m(?:in(?:ute)?s?)?|['’]))?(?:(\\d+)(?:s(?:ec(?:ond)?s?)?|["”]))?$`,
);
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
    .replace(/\s*(\D)\s*/g, '$1');

  const [, first, second, third] = CLOCK.exec(text) ?? [];
  if (first) {
    const sixtieths = Number(first) * 60 + Number(second);
    return third
      ? [sixtieths * 60 + Number(third)]
      : [sixtieths * 60, sixtieths];
  }

  const [whole, ...parts] = WITH_UNITS.exec(text) ?? [];
  const [days = 0, hours = 0, pastHour = 0, minutes = 0, seconds = 0] =
    parts.map((part = '0') => Number(part.replace(',', '.')));
  return whole
    ? [
        Math.round(
          ((days * 24 + hours) * 60 + pastHour + minutes) * 60 + seconds,
        ),
      ]
    : [];
}
