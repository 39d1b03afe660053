// On a phone a covered screen keeps its layout, so there is nothing to do.
export { Fragment as CoverableScreen, Fragment as WhileShown } from 'react';
