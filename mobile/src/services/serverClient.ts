// HTTP to our own server, with no token.
import axios, { isAxiosError } from 'axios';
import { config } from '../config/config';

const REQUEST_TIMEOUT_MS = 20_000;

export const serverClient = axios.create({ baseURL: config.serverUrl, timeout: REQUEST_TIMEOUT_MS });

/** The full address of one of the server's paths. */
export const serverAddress = (path: string) => `${config.serverUrl}${path}`;

/** True when the server never answered, or could not, as opposed to refusing. */
export const isUnreachable = (error: unknown): boolean =>
  isAxiosError(error) && (!error.response || error.response.status >= 500);

/** The server's reason for refusing a request. */
export const refusalOf = (error: unknown) =>
  isAxiosError<{ error?: { code: string; message: string } }>(error) ? error.response?.data?.error : undefined;

/** True when the same request may well succeed later. */
export const isPassing = (error: unknown): boolean =>
  isUnreachable(error) || (isAxiosError(error) && [408, 429].includes(error.response?.status ?? 0));
