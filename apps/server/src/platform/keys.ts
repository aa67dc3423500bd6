import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

export type KeyPurpose = 'token' | 'sms_code' | 'sms_counter' | 'delivery_code' | 'form_step';

/** One server secret. Each purpose gets a key of its own from it. */
export class Secret {
  /** Names the secret in stored rows without revealing it. */
  readonly id: string;
  private readonly keys = new Map<string, Buffer>();

  constructor(private readonly text: string) {
    this.id = this.derive('id').toString('hex', 0, 4);
  }

  key(purpose: KeyPurpose): Buffer {
    let key = this.keys.get(purpose);
    if (!key) this.keys.set(purpose, (key = this.derive(purpose)));
    return key;
  }

  hash(purpose: KeyPurpose, message: string): Buffer {
    return createHmac('sha256', this.key(purpose)).update(message).digest();
  }

  /** Compares in constant time. */
  matches(purpose: KeyPurpose, message: string, hexHash: string): boolean {
    return timingSafeEqual(this.hash(purpose, message), Buffer.from(hexHash, 'hex'));
  }

  private derive(label: string): Buffer {
    return Buffer.from(hkdfSync('sha256', this.text, '', label, 32));
  }
}

/** New values use the first secret. The others still open what was made before a rotation. */
export class Keyring {
  readonly current: Secret;
  readonly all: Secret[];

  constructor([current, ...previous]: readonly [string, ...string[]]) {
    this.current = new Secret(current);
    this.all = [this.current, ...previous.map((text) => new Secret(text))];
  }

  find(id: string): Secret | undefined {
    return this.all.find((secret) => secret.id === id);
  }
}
