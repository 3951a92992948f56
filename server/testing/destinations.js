import { randomUUID } from 'node:crypto';

let numbersGiven = 0;

export const newAddress = () => `${randomUUID()}@example.jp`;
export const newNumber = () => `+8190${22_340_000 + numbersGiven++}`;
