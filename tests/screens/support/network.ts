type Answer = (url: URL, init: RequestInit) => unknown;

const answers = new Map<string, Answer>();

/** The app's `fetch`. A path without an answer fails as an unreachable server does. */
export const network = {
  requests: [] as URL[],

  /** An answer returns a JSON body or a `Response`, at once or as a promise. */
  answer(path: string, answer: Answer) {
    answers.set(path, answer);
  },

  requestsTo: (path: string) => network.requests.filter((url) => url.pathname === path),

  reset() {
    answers.clear();
    network.requests = [];
  },

  async fetch(address: RequestInfo | URL, init: RequestInit = {}) {
    const url = new URL(String(address));
    network.requests.push(url);
    const answer = answers.get(url.pathname);
    if (!answer) throw new TypeError('Network request failed');
    const aborted = new Promise((_, reject) => init.signal?.addEventListener('abort', reject));
    const reply = await Promise.race([answer(url, init), aborted]);
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  },
};
