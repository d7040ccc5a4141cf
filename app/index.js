export {default} from '../screens/connect/ConnectScreen';
