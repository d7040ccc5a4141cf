const MAX_EDGE_HZ = 12_000;
const SIDEBAND_LOW_EDGE_HZ = 100;
const MIN_UNCENTERED_DIGITAL_WIDTH_HZ = 3000;
const RTTY_TONE_MARGIN_HZ = 50;

export const MIN_FILTER_WIDTH_HZ = 50;
export const MAX_FILTER_WIDTH_HZ = 16_000;

function centerEdges(centerHz, widthHz) {
  const lowHz = Math.round(centerHz - widthHz / 2);
  return [lowHz, lowHz + widthHz];
}

function mirrorEdges([lowHz, highHz]) {
  return [-highHz, 0 - lowHz];
}

function computeUpperEdges(lowHz, widthHz) {
  return [lowHz, Math.min(lowHz + widthHz, MAX_EDGE_HZ)];
}

// A narrow filter is centered on the audio offset at which data modes operate.
function computeDigitalEdges(offsetHz, widthHz) {
  const [centeredLowHz] = centerEdges(offsetHz, widthHz);
  const isCentered = widthHz < MIN_UNCENTERED_DIGITAL_WIDTH_HZ;
  return computeUpperEdges(
    isCentered ? Math.max(centeredLowHz, 0) : 0,
    widthHz,
  );
}

const SIDEBAND_WIDTHS_HZ = [1800, 2100, 2400, 2700, 2900, 3300];
const DIGITAL_WIDTHS_HZ = [100, 300, 600, 1000, 3000, 6000];
const AM_FILTER = {
  widthsHz: [5600, 6000, 8000, 10_000, 12_000, 16_000],
  computeEdges: widthHz => centerEdges(0, widthHz),
};

// FM, NFM and waveform modes have no adjustable filter.
const FILTERS_BY_MODE = {
  USB: {
    widthsHz: SIDEBAND_WIDTHS_HZ,
    computeEdges: widthHz => computeUpperEdges(SIDEBAND_LOW_EDGE_HZ, widthHz),
  },
  LSB: {
    widthsHz: SIDEBAND_WIDTHS_HZ,
    computeEdges: widthHz =>
      mirrorEdges(computeUpperEdges(SIDEBAND_LOW_EDGE_HZ, widthHz)),
  },
  CW: {
    widthsHz: [50, 100, 250, 400, 500, 800],
    computeEdges: widthHz => centerEdges(0, widthHz),
  },
  AM: AM_FILTER,
  SAM: AM_FILTER,
  DFM: AM_FILTER,
  DIGU: {
    widthsHz: DIGITAL_WIDTHS_HZ,
    computeEdges: (widthHz, {diguOffsetHz = 1500}) =>
      computeDigitalEdges(diguOffsetHz, widthHz),
  },
  DIGL: {
    widthsHz: DIGITAL_WIDTHS_HZ,
    computeEdges: (widthHz, {diglOffsetHz = 2210}) =>
      mirrorEdges(computeDigitalEdges(diglOffsetHz, widthHz)),
  },
  // The edges are relative to the mark tone and must enclose both tones.
  RTTY: {
    widthsHz: [250, 300, 350, 400, 500, 1000],
    computeEdges: (widthHz, {rttyShiftHz = 170}) =>
      centerEdges(
        -rttyShiftHz / 2,
        Math.max(widthHz, rttyShiftHz + 2 * RTTY_TONE_MARGIN_HZ),
      ),
  },
};

/** Returns the preset widths of `mode`; none when its filter is fixed. */
export function getFilterWidthsHz(mode) {
  return FILTERS_BY_MODE[mode]?.widthsHz ?? [];
}

/** Returns `{filterLo, filterHi}` for `slice.mode`, or null when it is fixed. */
export function computeFilterEdges(slice, widthHz) {
  const edges = FILTERS_BY_MODE[slice.mode]?.computeEdges(widthHz, slice);
  return edges ? {filterLo: edges[0], filterHi: edges[1]} : null;
}

export function getFilterWidthHz({filterLo, filterHi}) {
  return filterHi - filterLo;
}

/** Returns the preset width that matches the filter of `slice`, or undefined. */
export function findFilterPresetHz(slice) {
  return getFilterWidthsHz(slice.mode).find(
    widthHz =>
      getFilterWidthHz(computeFilterEdges(slice, widthHz)) ===
      getFilterWidthHz(slice),
  );
}
