export {default} from '../../screens/diagnostics/DiagnosticsScreen';
