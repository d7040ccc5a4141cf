/** "20m" -> "20 m" */
export function getBandLabel(bandName) {
  return bandName.replace(/[cm]?m$/, ' $&');
}

function defineBand(name, lowKHz, highKHz) {
  return {
    name,
    label: getBandLabel(name),
    lowHz: Math.round(lowKHz * 1000),
    highHz: Math.round(highKHz * 1000),
  };
}

/** The bands that have a button on the Deck and a band command in the radio. */
export const RADIO_BANDS = [
  defineBand('160m', 1800, 2000),
  defineBand('80m', 3500, 4000),
  defineBand('60m', 5250, 5450),
  defineBand('40m', 7000, 7300),
  defineBand('30m', 10_100, 10_150),
  defineBand('20m', 14_000, 14_350),
  defineBand('17m', 18_068, 18_168),
  defineBand('15m', 21_000, 21_450),
  defineBand('12m', 24_890, 24_990),
  defineBand('10m', 28_000, 29_700),
  defineBand('6m', 50_000, 54_000),
];

/** `name` is the ADIF band name. Edges are the widest of the IARU regions. */
export const AMATEUR_BANDS = [
  defineBand('2190m', 135.7, 137.8),
  defineBand('630m', 472, 479),
  ...RADIO_BANDS,
  defineBand('4m', 70_000, 71_000),
  defineBand('2m', 144_000, 148_000),
  defineBand('1.25m', 222_000, 225_000),
  defineBand('70cm', 420_000, 450_000),
  defineBand('33cm', 902_000, 928_000),
  defineBand('23cm', 1_240_000, 1_300_000),
  defineBand('13cm', 2_300_000, 2_450_000),
  defineBand('9cm', 3_300_000, 3_500_000),
  defineBand('6cm', 5_650_000, 5_925_000),
  defineBand('3cm', 10_000_000, 10_500_000),
];

/** Returns the entry of `bands` that contains `frequencyHz`, or undefined. */
export function findBand(frequencyHz, bands = AMATEUR_BANDS) {
  return bands.find(
    band => frequencyHz >= band.lowHz && frequencyHz <= band.highHz,
  );
}
