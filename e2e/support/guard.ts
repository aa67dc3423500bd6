import type { BrowserContext } from '@playwright/test';

/** Chromium logs every refusal as an error; the response listener judges those instead. */
const HTTP_STATUS_NOTE = /^Failed to load resource: the server responded/;

/** What Chromium logs while the network or the server is down. */
export const CONNECTION_ERRORS = /net::ERR_|WebSocket connection to/;

/** Collects what no page may do: call another host, log an error, crash or get a broken reply. */
export class Guard {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  constructor(private readonly serverUrl: string) {}

  /** For errors that the test causes on purpose. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  get problems(): string[] {
    return this.seen.filter((problem) => !this.allowed.some((pattern) => pattern.test(problem)));
  }

  watch(context: BrowserContext): void {
    const checkHost = (url: string) => {
      if (/^(http|ws)s?:/.test(url) && new URL(url).host !== new URL(this.serverUrl).host)
        this.seen.push(`Request to another host: ${url}`);
    };
    context.on('request', (request) => checkHost(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
    context.on('weberror', (crash) => this.seen.push(`Uncaught: ${crash.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error' && !HTTP_STATUS_NOTE.test(message.text()))
        this.seen.push(`Console error: ${message.text()}`);
    });
    context.on('response', (response) => {
      const mayBeRefused = ['xhr', 'fetch', 'document'].includes(response.request().resourceType());
      if (response.status() >= (mayBeRefused ? 500 : 400))
        this.seen.push(`Status ${response.status()}: ${response.url()}`);
    });
  }
}
