// A covered screen keeps its layout on a phone, so there is nothing to pause.
export { Fragment as PauseWhileHidden } from 'react';
