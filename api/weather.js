import { bodyOf, http } from './http';

export const getWeather = ({ lat, lon }, signal) =>
  http.get('/weather', { params: { lat, lon }, signal }).then(bodyOf);
