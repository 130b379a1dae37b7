import { SearchMoonPhase, SearchSunLongitude, Seasons } from 'astronomy-engine';

const NEW_MOON_PHASE_DEGREES = 0;
const DECEMBER_SOLSTICE_DEGREES = 270;
const PRINCIPAL_TERM_DEGREES = 30;
const PRINCIPAL_TERMS_PER_YEAR = 12;
const SEARCH_LIMIT_DAYS = 40;

/** A principal term is an instant at which the Sun's longitude is a multiple of 30 degrees. */
function listPrincipalTerms(firstYear, lastYear) {
  const terms = [Seasons(firstYear).dec_solstice];
  while (terms.length <= (lastYear - firstYear) * PRINCIPAL_TERMS_PER_YEAR) {
    const longitude = (DECEMBER_SOLSTICE_DEGREES + terms.length * PRINCIPAL_TERM_DEGREES) % 360;
    terms.push(SearchSunLongitude(longitude, terms.at(-1), SEARCH_LIMIT_DAYS));
  }
  return terms;
}

function findNextNewMoon(time) {
  return SearchMoonPhase(NEW_MOON_PHASE_DEGREES, time, SEARCH_LIMIT_DAYS);
}

/** The first new moon is before `startTime`, and the last is after `endTime`. */
function listNewMoons(startTime, endTime) {
  const newMoons = [findNextNewMoon(startTime.AddDays(-SEARCH_LIMIT_DAYS))];
  while (newMoons.at(-1).date <= endTime.date) {
    newMoons.push(findNextNewMoon(newMoons.at(-1).AddDays(1)));
  }
  return newMoons;
}

/**
 * Returns the events from the December solstice of `firstYear` to that of `lastYear`, as ascending
 * lists of epoch milliseconds.
 */
export function computeAstronomicalEvents(firstYear, lastYear) {
  const terms = listPrincipalTerms(firstYear, lastYear);
  const solstices = terms.filter((_, index) => index % PRINCIPAL_TERMS_PER_YEAR === 0);
  const convertToEpochMs = (time) => time.date.getTime();
  return {
    newMoons: listNewMoons(terms[0], terms.at(-1)).map(convertToEpochMs),
    principalTerms: terms.map(convertToEpochMs),
    decemberSolstices: solstices.map(convertToEpochMs),
  };
}
