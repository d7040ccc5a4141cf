export {default} from '../../screens/spots/SpotsScreen';
