// A browser runs nothing once the tab is closed, and an open tab keeps its socket.
export const defineBackgroundSync = () => undefined;

export const startBackgroundSync = async () => undefined;

export const stopBackgroundSync = async () => undefined;
