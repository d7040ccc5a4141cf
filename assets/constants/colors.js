export const COLORS = {
  background: '#1F1F1F',
  surface: '#272829',
  raisedSurface: '#37393B',
  key: 'rgba(0,0,0,0.2)',
  track: '#4A4C4F',
  accent: '#FFEB3B',
  dimAccent: '#938A32',
  information: '#2196F3',
  success: '#4CAF50',
  warning: '#FF9800',
  danger: '#F44336',
  deepDanger: '#B3261E',
  text: '#FFFFFF',
  secondaryText: '#A9ADB2',
  errorText: '#FF8A80',
  // Text on an accent, information, success, warning or danger fill.
  inverseText: '#000000',
};
