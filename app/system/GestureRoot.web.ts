// A browser's gestures need no root, and without one the library stays out of the cold start.
export { Fragment as GestureRoot } from 'react';
