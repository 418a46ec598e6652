// The package's types stand beside its CommonJS build only.
declare module 'comlink/dist/esm/node-adapter.mjs' {
  import type { Endpoint } from 'comlink';

  export default function nodeEndpoint(port: object): Endpoint;
}
