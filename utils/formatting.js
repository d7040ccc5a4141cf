import {getBandLabel} from './bands';

const MAX_LISTED_BANDS = 2;

/** 14074000 -> "14.074000" */
export function formatMegahertz(frequencyHz) {
  return (frequencyHz / 1e6).toFixed(6);
}

/** 14025000 -> "14025.0" */
export function formatKilohertz(frequencyHz) {
  return (frequencyHz / 1e3).toFixed(1);
}

/** 500 -> "500 Hz"; 2500 -> "2.5 kHz" */
export function formatHertz(hertz) {
  return hertz < 1000 ? `${hertz} Hz` : `${hertz / 1000} kHz`;
}

/** 120 -> "+120 Hz"; -2000 -> "−2 kHz" */
export function formatOffset(offsetHz) {
  return formatSign(offsetHz) + formatHertz(Math.abs(offsetHz));
}

/** 8 -> "+8 dB" */
export function formatGain(gainDb) {
  return `${formatSign(gainDb)}${Math.abs(gainDb)} dB`;
}

/** 400 -> "400"; 2700 -> "2.7k" */
export function formatFilterWidth(widthHz) {
  return widthHz < 1000 ? String(widthHz) : `${widthHz / 1000}k`;
}

/** 12000 -> "12,000" */
export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** (3, "step") -> "3 steps" */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** An empty selection means all bands. */
export function formatBandList(bandNames) {
  return bandNames.length > MAX_LISTED_BANDS
    ? formatCount(bandNames.length, 'band')
    : bandNames.map(getBandLabel).join(', ') || 'All bands';
}

/** An empty selection means all modes. */
export function formatModeList(modeGroups) {
  return modeGroups.join(', ') || 'All modes';
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

function formatSign(value) {
  if (value === 0) {
    return '';
  }
  return value > 0 ? '+' : '−';
}
