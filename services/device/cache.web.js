// A browser holds a picked or a taken picture in memory, and leaves no file behind.
export const discardFile = (uri) => URL.revokeObjectURL(uri);

export const clearCache = async () => {};
