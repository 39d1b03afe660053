// In a browser, the link is whatever the address bar shows.
export const LINK_ROOT = 'app';

export const openedLink = () => location.href;

export const forgetLink = () => history.replaceState(null, '', `/${LINK_ROOT}/`);
