import { eventually } from './wait.js';

export const codeIn = (text) => text.match(/(?:コード：|code is )(\d{6})/)?.[1];

const read = new WeakSet();

/** Waits for the next code sent to an address in its stored form, passing over other mail without taking it. */
export async function nextCode(gateways, to, timeoutMs) {
  const message = await eventually(
    () => gateways.messages.find((each) => each.to === to && !read.has(each) && codeIn(each.text)),
    timeoutMs,
  );
  read.add(message);
  return codeIn(message.text);
}

export const anotherCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
