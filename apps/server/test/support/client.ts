import {
  api,
  buildRequest,
  type Endpoint,
  type Input,
  type RefusalBody,
  type Reply,
  type Tokens,
  type User,
} from '@water/core';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';

export type Refused = RefusalBody & { status: number };
export type Attempt<E extends Endpoint> =
  { ok: true; reply: Reply<E> } | { ok: false; refused: Refused };

/** Calls a running server over HTTP through the shared endpoints, checking each reply against its schema. */
export class Client {
  /** The text of every reply, for tests that look for leaks. */
  readonly received: string[] = [];

  constructor(
    public url: string,
    public tokens?: Tokens,
  ) {}

  /** One request as it is: no refresh, no checks. */
  fetch<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Response> {
    const { method, url, headers, data } = buildRequest(endpoint, input);
    if (this.tokens) headers.authorization = `Bearer ${this.tokens.accessToken}`;
    if (endpoint.body) headers['content-type'] = 'application/json';
    return fetch(this.url + url, {
      method,
      headers,
      body: endpoint.body ? JSON.stringify(data) : (data as Uint8Array<ArrayBuffer>),
    });
  }

  /** Refreshes once on a 401, as the app does, so tests can move the clock freely. */
  async attempt<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Attempt<E>> {
    let response = await this.fetch(endpoint, input);
    if (response.status === 401 && endpoint.access !== 'public' && (await this.refresh()))
      response = await this.fetch(endpoint, input);
    const text = await response.text();
    this.received.push(text);
    if (!response.ok)
      return { ok: false, refused: { ...JSON.parse(text), status: response.status } };
    return {
      ok: true,
      reply: (endpoint.reply ? endpoint.reply.parse(JSON.parse(text)) : text) as Reply<E>,
    };
  }

  /** The reply; throws if refused. */
  async call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<E>> {
    const outcome = await this.attempt(endpoint, input);
    if (!outcome.ok)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${JSON.stringify(outcome.refused)}`);
    return outcome.reply;
  }

  /** The refusal; throws if the call succeeds. */
  async refusal<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Refused> {
    const outcome = await this.attempt(endpoint, input);
    if (outcome.ok) throw new Error(`${endpoint.method} ${endpoint.path} was not refused`);
    return outcome.refused;
  }

  async refresh(): Promise<boolean> {
    const outcome =
      this.tokens &&
      (await this.attempt(api.refreshTokens, { refreshToken: this.tokens.refreshToken }));
    if (outcome?.ok) this.tokens = outcome.reply;
    return outcome?.ok ?? false;
  }
}

/** A signed-in client. */
export class Person extends Client {
  constructor(
    url: string,
    public override tokens: Tokens,
    public user: User,
  ) {
    super(url, tokens);
  }

  get id(): string {
    return this.user.id;
  }

  get phone(): string {
    return this.user.phone;
  }

  /** The same sign-in, calling another server process. */
  at(url: string): Person {
    return new Person(url, this.tokens, this.user);
  }
}

export async function signIn(
  url: string,
  phone: string,
  claim: Partial<Input<typeof api.verifySmsCode>> = {},
): Promise<Person> {
  const visitor = new Client(url);
  await visitor.call(api.requestSmsCode, { phone });
  const { user, accessToken, refreshToken } = await visitor.call(api.verifySmsCode, {
    phone,
    code: FIXED_SMS_CODE,
    ...claim,
  });
  return new Person(url, { accessToken, refreshToken }, user);
}
