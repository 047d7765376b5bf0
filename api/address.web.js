// In a browser the app is served by its own backend.
export const BACKEND_URL = window.location.origin;
