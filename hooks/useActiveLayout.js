import {Dimensions, useWindowDimensions} from 'react-native';
import {useLayoutsStore} from '../store/records/recordStores';
import {getDeviceClass} from '../utils/layouts/grid';

/** The screen decides the class, so a tablet in split view is still a tablet. */
export function useDeviceClass() {
  // Renders again when a foldable opens.
  useWindowDimensions();
  return getDeviceClass(Dimensions.get('screen'));
}

export function useActiveLayout() {
  const deviceClass = useDeviceClass();
  return useLayoutsStore(({items}) =>
    items.find(layout => layout.active && layout.deviceClass === deviceClass),
  );
}
