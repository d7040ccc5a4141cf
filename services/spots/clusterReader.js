import {
  isLoginPrompt,
  isPasswordPrompt,
  parseCommandPrompt,
} from '../../utils/spots/clusterMessages';
import {parseSpotLine} from '../../utils/spots/spotLine';
import {createLineSplitter} from '../network/lineSplitter';
import {createTelnetFilter} from './telnetFilter';

const MAX_LINE_LENGTH = 4096;
const NON_PRINTING_PATTERN = /[\x00-\x08\x0a-\x1f\x7f]/g;

function cleanText(text) {
  return text.replace(NON_PRINTING_PATTERN, '').trim();
}

/**
 * Turns a node's bytes into calls of `onMessage(type, value)`:
 *
 *   'spot'            the result of parseSpotLine
 *   'commandPrompt'   the result of parseCommandPrompt
 *   'loginPrompt'
 *   'passwordPrompt'
 *   'text'            any other line
 */
export function createClusterReader(onMessage) {
  const telnetFilter = createTelnetFilter();
  const lineSplitter = createLineSplitter({
    maxLineLength: MAX_LINE_LENGTH,
    onLine: readLine,
  });
  // After the login, "call:" at the end of a chunk is part of a comment.
  let isLoginPending = true;

  // Reports the prompt in `text` and returns whether there was one.
  function readPrompt(text) {
    const commandPrompt = parseCommandPrompt(text);
    if (commandPrompt) {
      isLoginPending = false;
      onMessage('commandPrompt', commandPrompt);
      readLine(commandPrompt.remainingText);
    } else if (isLoginPending && isPasswordPrompt(text)) {
      onMessage('passwordPrompt');
    } else if (isLoginPending && isLoginPrompt(text)) {
      onMessage('loginPrompt');
    } else {
      return false;
    }
    return true;
  }

  function readLine(rawLine) {
    const line = cleanText(rawLine);
    const spot = parseSpotLine(line, Date.now());
    if (spot) {
      isLoginPending = false;
      onMessage('spot', spot);
    } else if (line !== '' && !readPrompt(line)) {
      onMessage('text', line);
    }
  }

  function pushBytes(bytes) {
    lineSplitter.pushBytes(telnetFilter.removeCommands(bytes));

    const partialLine = cleanText(lineSplitter.getPartialLine());
    const hasTextAfterPrompt = parseCommandPrompt(partialLine)?.remainingText;
    if (!hasTextAfterPrompt && readPrompt(partialLine)) {
      lineSplitter.clearPartialLine();
    }
  }

  return {pushBytes};
}
