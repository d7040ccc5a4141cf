export {default} from '../screens/awards/GoalScreen';
