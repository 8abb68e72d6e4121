// The one HTTP client. Every failure leaves it as described in failures.js.
/* global TextDecoder -- Expo provides it on Hermes */
import axios from 'axios';
import axiosRetry from 'axios-retry';
import {SECOND} from '@exhibition/rules/time';
import {connection} from './connection';
import {CANCELLED, OFFLINE} from './failures';

const READ_RETRIES = 2;

/** Takes axios's options, such as `signal` and `onUploadProgress`, and `anonymous: true`. */
export const http = axios.create({timeout: 15 * SECOND});

let bearer;

/** `source` gives `owner()`, `accessToken()` and `renew(refusedToken)`. */
export function authoriseWith(source) {
  bearer = source;
}

const isFault = status => status >= 500 && status !== 507;

const isUnanswered = error =>
  !axios.isCancel(error) && (!error.response || isFault(error.response.status));

/** A refused download arrives in the form that the download asked for. */
async function bodyOf({data}) {
  try {
    const decoded = data?.byteLength ? new TextDecoder().decode(data) : data;
    const text = decoded?.text ? await decoded.text() : decoded;
    return typeof text === 'string' ? JSON.parse(text) : text;
  } catch {
    return undefined;
  }
}

async function asFailure(error) {
  if (axios.isCancel(error)) {
    return CANCELLED;
  }
  if (!axios.isAxiosError(error)) {
    return error;
  }
  requireOwner(error.config);
  if (!isUnanswered(error)) {
    const {status} = error.response;
    const body = await bodyOf(error.response);
    if (typeof body?.error === 'string') {
      error.config.onAnswer();
      return {...body, status};
    }
    // Only a proxy refuses without a code, and only its size limit is worth naming.
    if (status === 413) {
      return {error: 'request_too_large', status};
    }
  }
  connection.doubt();
  return OFFLINE;
}

// A call belongs to whoever was signed in when it was first made. It is never sent or
// answered as anyone else, however long it waited for a token or a retry.
function requireOwner(config) {
  if (!config.anonymous && config.owner !== bearer.owner()) {
    throw CANCELLED;
  }
}

http.interceptors.request.use(async config => {
  if (config.data instanceof FormData) {
    // A large file on a slow line takes as long as it takes, and the person can cancel.
    config.timeout = 0;
  }
  // Without a body, axios would announce a form, which the server does not take.
  if (['post', 'put', 'patch'].includes(config.method)) {
    config.data ??= {};
  }
  if (!config.anonymous) {
    config.owner ??= bearer.owner();
    config.token = await bearer.accessToken();
    requireOwner(config);
    config.headers.Authorization = `Bearer ${config.token}`;
  }
  config.onAnswer = connection.awaitAnswer();
  return config;
});

http.interceptors.response.use(undefined, async error => {
  const {config, response} = error;
  if (response?.status !== 401 || config.anonymous || config.renewed) {
    throw error;
  }
  requireOwner(config);
  await bearer.renew(config.token);
  return http({...config, renewed: true});
});

axiosRetry(http, {
  retries: READ_RETRIES,
  retryCondition: error =>
    error.config?.method === 'get' &&
    isUnanswered(error) &&
    connection.isOnline(),
  retryDelay: axiosRetry.exponentialDelay,
  shouldResetTimeout: true,
});

http.interceptors.response.use(
  response => {
    response.config.onAnswer();
    requireOwner(response.config);
    return response;
  },
  async error => Promise.reject(await asFailure(error)),
);
