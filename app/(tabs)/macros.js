export {default} from '../../screens/macros/MacrosScreen';
