import { v4 as createUuid } from 'uuid';

import type { Unsubscribe } from '../../src/platform/common';
import type { PushChannel, PushGateway } from '../../src/platform/push';
import type { PushPayload } from '../../src/types/api';
import { ListenerSet } from './ListenerSet';

export class FakePushGateway implements PushGateway {
  readonly receivedPayloads: PushPayload[] = [];
  private readonly handlers = new ListenerSet<PushPayload>();

  constructor(readonly pushToken: string = createUuid()) {}

  /** Also receives the pushes that the server sends on `pushChannel`. */
  attachChannel(pushChannel: PushChannel): this {
    pushChannel.onPush(payload => this.triggerReceive(payload));
    return this;
  }

  async registerToken(): Promise<string> {
    return this.pushToken;
  }

  onReceive(handler: (payload: PushPayload) => void): Unsubscribe {
    return this.handlers.add(handler);
  }

  triggerReceive(payload: PushPayload): void {
    this.receivedPayloads.push(payload);
    this.handlers.emit(payload);
  }
}
