/** The modules in app/, which Metro lists at build time. */
export const routeContext = require.context('../app');
