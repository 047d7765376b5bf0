// The phone app carries its own files, and is updated by installing it.
export const registerServiceWorker = () => {};

export const switchToUpdate = async () => {};
