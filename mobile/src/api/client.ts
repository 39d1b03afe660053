// The one HTTP client, typed by core's table of calls. It resolves to the answer or throws an ApiError.
import {
  requestLine,
  type AnyInput,
  type CallAnswer,
  type CallArguments,
  type CallName,
} from '@nearby/core';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { config } from '@/config';
import { currentSignIn, endSession, useSession } from '@/store/session';
import { probeServer } from './connection';
import { ApiError, SIGN_IN_OVER, toApiError } from './errors';

const http = axios.create({
  baseURL: config.serverUrl,
  timeout: 12_000,
  transitional: { clarifyTimeoutError: true },
});

interface Options extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'> {
  form?: FormData;
}

type Caller<Names extends CallName> = <Name extends Names>(
  name: Name,
  ...input: CallArguments<Name, Options>
) => Promise<CallAnswer<Name>>;

/** One request with the given token, whoever is signed in. */
export async function exchange(
  token: string | null,
  name: CallName,
  input: AnyInput & Options = {},
) {
  const { params, query, headers, body, form, ...options } = input;
  const sentOffline = !onlineManager.isOnline();
  try {
    const { data } = await http.request<unknown>({
      ...options,
      ...requestLine(name, { params, query }),
      data: form ?? body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        // Axios would call a POST without a body a web form.
        'Content-Type': form ? 'multipart/form-data' : body !== undefined && 'application/json',
        ...headers,
      },
    });
    // An answer that was under way when the network went does not show that it is back.
    if (sentOffline) onlineManager.setOnline(true);
    return data;
  } catch (cause) {
    if (!isAxiosError(cause) || isCancel(cause)) throw cause;
    const error = toApiError(cause);
    if (error.code === 'unreachable') onlineManager.setOnline(false);
    // The server may be slow, or the connection may hang.
    if (error.code === 'timeout') void probeServer();
    throw error;
  }
}

async function callAsSignedIn(name: CallName, input?: AnyInput & Options) {
  const { token, isOver } = currentSignIn();
  const [outcome] = await Promise.allSettled([exchange(token, name, input)]);
  if (isOver()) throw SIGN_IN_OVER;
  if (outcome.status === 'fulfilled') return outcome.value;

  const error: unknown = outcome.reason;
  if (token && error instanceof ApiError && error.status === 401) {
    const { expectedEnd = 'Please sign in again.' } = useSession.getState();
    void endSession(error.code === 'suspended' ? error.message : expectedEnd);
  }
  throw error;
}

/** For `write.ts` alone, which hands it to each write. No answer reaches a later sign-in. */
export const call = callAsSignedIn as Caller<CallName>;

export const read: Caller<Extract<CallName, `GET ${string}`>> = call;
