const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const SOLSTICE_MONTH = 11;

function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

function getLocalDate(epochMs, utcOffsets) {
  const utcOffset = utcOffsets.findLast(
    ({ startDate, hours }) => epochMs + hours * HOUR_MS >= Date.parse(startDate),
  );
  return new Date(epochMs + utcOffset.hours * HOUR_MS).toISOString().slice(0, 10);
}

function getMonthStart(newMoonEpochMs, { utcOffsets, publishedMonthStarts }) {
  const calculatedDate = getLocalDate(newMoonEpochMs, utcOffsets);
  const publishedDate = publishedMonthStarts.find(
    (date) => Math.abs(countDaysBetween(calculatedDate, date)) === 1,
  );
  return publishedDate ?? calculatedDate;
}

/**
 * Numbers the months from one month 11 up to the next, whose start is the last of `monthStarts`.
 * If there are 13, the first that contains no principal term is a leap month, and repeats the number
 * of the month before it.
 */
function assignMonthNumbers(monthStarts, principalTermDates) {
  const ranges = monthStarts
    .slice(0, -1)
    .map((startDate, index) => ({ startDate, nextStartDate: monthStarts[index + 1] }));
  const lacksPrincipalTerm = ({ startDate, nextStartDate }) =>
    !principalTermDates.some((date) => date >= startDate && date < nextStartDate);
  const leapIndex = ranges.length === 13 ? ranges.findIndex(lacksPrincipalTerm) : Infinity;
  const solsticeYear = Number(monthStarts[0].slice(0, 4));

  return ranges.map(({ startDate, nextStartDate }, index) => {
    const monthsSinceNewYear = SOLSTICE_MONTH - 1 + (index < leapIndex ? index : index - 1);
    return {
      year: solsticeYear + Math.floor(monthsSinceNewYear / 12),
      month: (monthsSinceNewYear % 12) + 1,
      isLeapMonth: index === leapIndex,
      startDate,
      dayCount: countDaysBetween(startDate, nextStartDate),
    };
  });
}

/**
 * Returns the months between the first and last solstice of `events`. A month starts on the local
 * date of a new moon, and the month that contains the December solstice is month 11.
 */
export function computeLunarMonths(events, rules) {
  const convertToLocalDate = (epochMs) => getLocalDate(epochMs, rules.utcOffsets);
  const monthStarts = events.newMoons.map((epochMs) => getMonthStart(epochMs, rules));
  const principalTermDates = events.principalTerms.map(convertToLocalDate);
  const solsticeMonthIndexes = events.decemberSolstices
    .map(convertToLocalDate)
    .map((solsticeDate) => monthStarts.findLastIndex((startDate) => startDate <= solsticeDate));

  return solsticeMonthIndexes.slice(0, -1).flatMap((firstIndex, yearIndex) => {
    const lastIndex = solsticeMonthIndexes[yearIndex + 1];
    return assignMonthNumbers(monthStarts.slice(firstIndex, lastIndex + 1), principalTermDates);
  });
}
