export interface SmsSender {
  /** Rejects unless the gateway has accepted the message for delivery. */
  sendCode(phone: string, code: string): Promise<void>;
}
