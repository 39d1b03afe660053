// The one HTTP client. Calls resolve to the answer's body, or throw an ApiError.
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { config } from '@/config';
import { endSession, useSession } from '@/store/session';
import { toApiError } from './errors';

const http = axios.create({
  baseURL: config.serverUrl,
  timeout: 12_000,
  transitional: { clarifyTimeoutError: true },
});

async function send<Body>(request: AxiosRequestConfig): Promise<Body> {
  const { token } = useSession.getState();
  const headers = { ...(token && { Authorization: `Bearer ${token}` }), ...request.headers };
  const sentOffline = !onlineManager.isOnline();
  try {
    const { data } = await http.request<Body>({ ...request, headers });
    // An answer that was under way when the network went does not show that it is back.
    if (sentOffline) onlineManager.setOnline(true);
    return data;
  } catch (cause) {
    if (!isAxiosError(cause) || isCancel(cause)) throw cause;
    const error = toApiError(cause);
    if (error.code === 'unreachable') onlineManager.setOnline(false);
    // A late answer to an earlier session says nothing about the present one.
    if (error.status === 401 && token && token === useSession.getState().token) {
      void endSession(error.code === 'suspended' ? error.message : 'Please sign in again.');
    }
    throw error;
  }
}

const withoutBody =
  (method: string) =>
  <Body>(url: string, options?: AxiosRequestConfig) =>
    send<Body>({ ...options, method, url });

const withBody =
  (method: string) =>
  <Body>(url: string, data: unknown = {}, options?: AxiosRequestConfig) =>
    send<Body>({ ...options, method, url, data });

export const api = {
  get: withoutBody('GET'),
  delete: withoutBody('DELETE'),
  post: withBody('POST'),
  put: withBody('PUT'),
  patch: withBody('PATCH'),
};
