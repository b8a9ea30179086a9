export class FakeWebSocket {
  static latest: FakeWebSocket;

  url: string;
  send = jest.fn();
  close = jest.fn();
  onopen = () => {};
  onmessage = (_event) => {};
  onclose = (_event) => {};

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.latest = this;
  }
}
