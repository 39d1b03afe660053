// A downloaded calendar file is out of the browser's reach.

export const syncCalendar = () => Promise.resolve();
