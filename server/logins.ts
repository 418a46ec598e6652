import { unescape } from 'node:querystring';

export function hasLogin(address: string): boolean {
  const { username, password } = new URL(address);
  return username + password !== '';
}

/** Sends an address's `user:password@` as a header, where `fetch` itself would refuse it. */
export const fetchWithLogin: typeof fetch = (address, init) => {
  const url = new URL(address as string);
  const headers = new Headers(init?.headers);
  if (hasLogin(url.href)) {
    const login = unescape(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(login).toString('base64')}`);
    url.username = url.password = '';
  }
  return fetch(url, { ...init, headers });
};
