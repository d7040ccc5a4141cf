/**
 * Turns TCP chunks, split at any byte, into lines without their line ending.
 * A line longer than `maxLineLength` is discarded without being buffered and is
 * reported once through `onOverflow`.
 */
export function createLineSplitter({maxLineLength, onLine, onOverflow}) {
  const decoder = new TextDecoder();
  let partialLine = '';
  let isDiscarding = false;

  function emitLine(line) {
    if (isDiscarding) {
      isDiscarding = false;
    } else if (line.length > maxLineLength) {
      onOverflow?.();
    } else {
      onLine(line.endsWith('\r') ? line.slice(0, -1) : line);
    }
  }

  function pushBytes(bytes) {
    const lines = decoder.decode(bytes, {stream: true}).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    lines.forEach(emitLine);

    if (isDiscarding) {
      partialLine = '';
    } else if (partialLine.length > maxLineLength) {
      partialLine = '';
      isDiscarding = true;
      onOverflow?.();
    }
  }

  return {
    pushBytes,
    /** Returns the text after the last line ending, such as a prompt. */
    getPartialLine: () => partialLine,
    clearPartialLine() {
      partialLine = '';
    },
  };
}
