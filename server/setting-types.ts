/** The kinds of value that a setting can have, read as people type them. */

import { homedir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

/** Such as 25.000, 25,000 or 25 000. A whole number has no decimals to confuse them with. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,_'’\s])\d{3}(\1\d{3})*$/;
const UNEXPANDED = /^(~[^/\\]|\$[\w{]|%\w+%)/;

/** Env files keep the quotes that a shell would have removed. */
export function unquote(text: string): string {
  return text
    .trim()
    .replace(/^(["'])(.*)\1$|^“(.*)”$/s, '$2$3')
    .trim();
}

/** A shell expands `~` only when it is unquoted, and an env file never does. */
export function expandHome(file: string): string {
  return /^~($|[/\\])/.test(file) ? path.join(homedir(), file.slice(1)) : file;
}

export function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .transform((text) => Number(GROUPED_DIGITS.test(text) ? text.replace(/\D/g, '') : text))
    .pipe(z.int({ error }).min(min, { error }).max(max, { error }));
}

/** Errors may quote a path, so an address, which could hold a password, must not pass for one. */
export const localPath = z
  .string()
  .refine((text) => !/:\/\/|:[^\\/]*@/.test(text), 'must be a path, not an address')
  .refine((text) => !UNEXPANDED.test(text), 'must be a full path, or start with ~/')
  .transform(expandHome);

/** A base that paths are added to. It may hold a login. */
export const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http(s) address', abort: true })
  // What follows a stray /, ? or # in a password would pass for the path, and be published.
  .refine(
    (address) => /^\w+:\/\/[^/\\?#]+[^?#@]*$/.test(address),
    'must have no ? or #, and a password in it must be percent-encoded',
  )
  .transform((address) => address.replace(/\/+$/, ''));

export const webAddressWithoutLogin = webAddress.refine(
  (address) => !address.includes('@'),
  'must not hold a login',
);

/** Commas or lines part the items. So do semicolons and spaces, before what can only start one. */
export const list = z.string().transform((text) =>
  text
    .split(/[,\n]|;(?=\s*(?:$|[/~]|https?:))|\s(?=https?:\/\/)/)
    .map(unquote)
    .filter(Boolean),
);
