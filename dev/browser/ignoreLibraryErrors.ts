/** Errors that libraries log in a browser only, whatever the app passes them. */
const IGNORED_ERRORS = [
  // react-native-modal subscribes to Android Back on every platform.
  /^BackHandler is not supported on web/,
  // react-native-svg hyphenates the origin that react-native-circular-progress sets.
  /^Invalid DOM property.* transform-origin /,
  // react-native-body-highlighter sets `onPress` and `accessible` on SVG elements.
  /^Unknown event handler property.* on(StartShouldSetResponder|Responder(Grant|Move|Release|Terminate|TerminationRequest))$/,
  /^Received .* for a non-boolean attribute.* accessible$/s,
];

/** Takes the place of `LogBox.ignoreLogs`, which does nothing in a browser. */
export function ignoreLibraryErrors(): void {
  const logError = console.error;
  console.error = (...args: unknown[]): void => {
    const message = args.filter(arg => typeof arg === 'string').join(' ');
    if (!IGNORED_ERRORS.some(pattern => pattern.test(message))) {
      logError(...args);
    }
  };
}
