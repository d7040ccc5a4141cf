export {default} from '../screens/macros/MacroEditorScreen';
