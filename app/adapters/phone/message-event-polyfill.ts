/** partysocket re-dispatches every WebSocket message as a MessageEvent, which React Native does not expose. */
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data: unknown }) {
    super(type);
    this.data = data;
  }
}

Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
