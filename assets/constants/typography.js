import {Raleway_400Regular} from '@expo-google-fonts/raleway/400Regular';
import {Raleway_700Bold} from '@expo-google-fonts/raleway/700Bold';
import {Platform} from 'react-native';

export const FONT_FILES = {Raleway_400Regular, Raleway_700Bold};

// Raleway's default numerals are old-style.
const REGULAR = {
  fontFamily: 'Raleway_400Regular',
  fontVariant: ['lining-nums'],
};
const BOLD = {...REGULAR, fontFamily: 'Raleway_700Bold'};

export const TEXT_STYLES = {
  display: {...BOLD, fontSize: 30},
  title: {...BOLD, fontSize: 18},
  heading: {...BOLD, fontSize: 16},
  label: {...BOLD, fontSize: 14},
  badge: {...BOLD, fontSize: 12},
  input: {...REGULAR, fontSize: 16},
  body: {...REGULAR, fontSize: 14, lineHeight: 20},
  caption: {...REGULAR, fontSize: 12, lineHeight: 17},
  code: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    fontSize: 12,
    lineHeight: 18,
  },
};

/** The largest text scale inside controls of a fixed size, such as Deck keys. */
export const MAX_FIXED_FONT_SCALE = 1.2;
