// A browser gets no pushes.
export const pushToken = async () => undefined;

export const watchPushToken = () => () => undefined;

export const giveUpPushToken = async () => undefined;
