// Expo's own fetch, over React Native's Request and AbortController. Node only carries the bytes.
import { runInThisContext } from 'node:vm';
import NodeSocket from 'ws';

// Node throws an error that nobody listens for; a phone does not.
class WebSocket extends NodeSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

jest.requireActual('react-native/Libraries/Core/setUpXHR');
const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
for (const [name, value] of Object.entries({ Headers, Request, Response, WebSocket })) {
  Object.defineProperty(globalThis, name, { value });
}

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;

globalThis.expo.modules.ExpoFetchModule = {
  NativeRequest: class extends NativeRequest {
    constructor(response) {
      super();
      this.response = response;
    }
    async start(url, { method, headers }, body) {
      const reply = await runInThisContext('fetch')(url, { method, headers, body });
      Object.assign(this.response, { reply, content: Buffer.from(await reply.arrayBuffer()) });
    }
  },
  NativeResponse: class extends NativeResponse {
    get status() {
      return this.reply.status;
    }
    get _rawHeaders() {
      return [...this.reply.headers];
    }
    async text() {
      return String(this.content);
    }
    async startStreaming() {
      return new Uint8Array(this.content);
    }
  },
};
