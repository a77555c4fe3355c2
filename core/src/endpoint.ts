import { z } from 'zod';
import type { Role } from './team/roles';

export const API_BASE = '/api/v1';

/** Anyone, any signed-in user, a till key of the store in the path, or its members with one of these roles. */
export type Access = 'public' | 'user' | 'till' | readonly Role[];

export interface Endpoint {
  readonly summary: string;
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is an id. */
  readonly path: string;
  readonly access: Access;
  /** The query of a GET or DELETE, and otherwise the body. */
  readonly input: z.ZodObject;
  readonly output: z.ZodType;
  /** Honours `Idempotency-Key`: a repeat gets the first answer and changes nothing. */
  readonly idempotent?: true;
  /** The body is a multipart form instead of JSON. */
  readonly multipart?: true;
  readonly maxBodyBytes?: number;
  /** It processes a file, so clients wait as long as for a file transfer. */
  readonly longRunning?: true;
  /** It takes much CPU, memory or database time, so a server runs few at once for each caller. */
  readonly expensive?: true;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** The store is left out, because callers and members' actions hold it as context. */
type Params<E extends Endpoint> = Record<Exclude<ParamNames<E['path']>, 'storeId'>, string>;
type Fields<T> = T extends Record<string, never> ? unknown : T;

/** What a caller passes. */
export type Args<E extends Endpoint> = Params<E> & Fields<z.input<E['input']>>;
/** What an action receives. */
export type Input<E extends Endpoint> = Fields<z.output<E['input']>> &
  (E['access'] extends 'public' ? Record<ParamNames<E['path']>, string> : Params<E>);
export type Output<E extends Endpoint> = z.output<E['output']>;

export const nothing = z.object({});

export interface Download {
  contentType: string;
  body: string | Uint8Array<ArrayBuffer> | ReadableStream<Uint8Array>;
  /** Makes a browser save the file instead of showing it. */
  fileName?: string;
  /** The address always gives these bytes, so they may be cached for good. */
  immutable?: boolean;
}

/** The output of an endpoint that answers with a file. */
export const download = z.custom<Download>();

export function pathParams({ path }: Endpoint): string[] {
  return path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));
}

export function hasBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}
