import { AxiosError, create } from 'axios';
import { BACKEND_URL } from './address';

export const http = create({ baseURL: BACKEND_URL, timeout: 20_000 });

/** For calls that carry a page of records or a file over a weak signal. */
export const LONG_TIMEOUT_MS = 120_000;

let keeper = null;

/** The session service hands over `{ token(), renew(), gone() }`. */
export function setTokenKeeper(tokenKeeper) {
  keeper = tokenKeeper;
}

export const statusOf = (error) => error.response?.status;

export const isOffline = (error) => Boolean(error.isAxiosError) && !error.response;

export const reasonOf = (error) => error.response?.data?.error;

export const bodyOf = ({ data }) => data;

const needsToken = (config) => !config.url.startsWith('/auth/');

http.interceptors.request.use((config) => {
  if (needsToken(config)) config.headers.Authorization = `Bearer ${keeper.token()}`;
  return config;
});

// A Wi-Fi sign-in page answers 200 to anything, and must not pass for the server's word.
http.interceptors.response.use((response) => {
  if (/^(?:application\/json|image\/)/.test(response.headers['content-type'])) return response;
  throw new AxiosError(
    'Something other than the server answered.',
    AxiosError.ERR_NETWORK,
    response.config,
  );
});

http.interceptors.response.use(null, async (error) => {
  const { config } = error;
  if (statusOf(error) === 410) await keeper.gone();
  if (statusOf(error) !== 401 || !needsToken(config) || config.renewed) throw error;
  await keeper.renew(config.signal);
  return http.request({ ...config, renewed: true });
});
