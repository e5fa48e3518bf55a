// Runs before `npm test`, so that a missing Chromium fails the run at once.
import { findChromium } from '../dev/chromium';

console.log(`Using Chromium at ${findChromium()}`);
