export {default} from '../../screens/deck/DeckScreen';
