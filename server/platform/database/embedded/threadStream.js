import { Duplex } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

const TERMINATE_MESSAGE = 'X'.charCodeAt(0);

/** Stands in for the network socket of a `pg` client, so no port is opened. */
export class ThreadStream extends Duplex {
  constructor(thread) {
    super();
    const { port1, port2 } = new MessageChannel();
    this.port = port1.on('message', (reply) => this.push(reply));
    thread.postMessage({ command: 'connect', port: port2 }, [port2]);
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  _read() {}

  _writev(writes, done) {
    // A small Buffer is a view of a shared pool, all of which would be sent.
    const request = new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk)));
    if (request[0] !== TERMINATE_MESSAGE) this.port.postMessage(request, [request.buffer]);
    done();
  }

  _final(done) {
    this.port.close();
    this.push(null);
    done();
  }

  _destroy(error, done) {
    this.port.close();
    done(error);
  }
}
