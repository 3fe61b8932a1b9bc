import type { SmsSender } from '../src/senders/smsSender.js';

export class FakeSmsSender implements SmsSender {
  private readonly messages: { phone: string; code: string }[] = [];

  constructor(private readonly writeLog?: (line: string) => void) {}

  sendCode(phone: string, code: string): Promise<void> {
    this.messages.push({ phone, code });
    this.writeLog?.(`Code for ${phone}: ${code}`);
    return Promise.resolve();
  }

  /** Without `phone`, returns the last code sent to any number. */
  getLastCode(phone?: string): string | undefined {
    return this.messages.findLast(
      message => phone === undefined || message.phone === phone,
    )?.code;
  }
}
