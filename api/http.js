import { AxiosError, create } from 'axios';
import { BACKEND_URL } from './address';
import { sendUntilStalled } from './stalls';

/** A `timeout` is how long a call may go with no progress. */
export const http = create({ baseURL: BACKEND_URL, timeout: 30_000, adapter: sendUntilStalled });

/** For calls that the server cannot answer until a mail server has. */
export const LONG_TIMEOUT_MS = 120_000;

let keeper = null;

/** The session service hands over `{ token(), renew(), gone() }` for each sign-in. */
export function setTokenKeeper(tokenKeeper) {
  keeper = tokenKeeper;
}

export const statusOf = (error) => error.response?.status;

export const isOffline = (error) => Boolean(error.isAxiosError) && !error.response;

export const reasonOf = (error) => error.response?.data?.error;

export const bodyOf = ({ data }) => data;

// A call stays with the sign-in that made it, so that its late answer cannot act on the next one.
http.interceptors.request.use(
  (config) => {
    if (config.url.startsWith('/auth/')) return config;
    config.keeper ??= keeper;
    config.headers.Authorization = `Bearer ${config.keeper.token()}`;
    return config;
  },
  null,
  { synchronous: true },
);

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
  if (!config?.keeper) throw error;
  if (statusOf(error) === 410) await config.keeper.gone();
  if (statusOf(error) !== 401 || config.renewed) throw error;
  await config.keeper.renew(config.signal).catch(async (refusal) => {
    if (statusOf(refusal) === 410) await config.keeper.gone();
    throw refusal;
  });
  return http.request({ ...config, renewed: true });
});
