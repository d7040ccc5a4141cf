import VfoTile from '../vfo/VfoTile';
import BandTile from './BandTile';
import FilterTile from './FilterTile';
import MacrosTile from './MacrosTile';
import ModeTile from './ModeTile';
import NoiseTile from './NoiseTile';
import OffsetsTile from './OffsetsTile';
import ReceiveTile from './ReceiveTile';
import SignalTile from './SignalTile';
import SpotsTile from './SpotsTile';

/** One component per key of TILE_TYPES. Each receives `width` and `height`. */
export const TILE_COMPONENTS = {
  vfo: VfoTile,
  band: BandTile,
  mode: ModeTile,
  filter: FilterTile,
  offsets: OffsetsTile,
  receive: ReceiveTile,
  noise: NoiseTile,
  signal: SignalTile,
  macros: MacrosTile,
  spots: SpotsTile,
};
