import {version} from '../../package.json';

export const APP_TITLE = `ShackDial ${version}`;
