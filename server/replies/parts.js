import { z } from 'zod';
import { REACHES, ROLES } from '../../domain/members.js';

/** Strict, so that the tests notice a field that is given but not described. */
export const object = z.strictObject;

export const id = z.guid();
export const ids = z.array(id);
export const text = z.string();
export const texts = z.array(text);
export const count = z.int();
export const flag = z.boolean();
export const instant = z.iso.datetime({ offset: true });
export const date = z.iso.date();

export const role = z.enum(ROLES);
export const reach = z.enum(REACHES);
export const channel = z.enum(['email', 'sms']);
export const named = object({ id, name: text });
export const contacts = { email: text.nullable(), phone: text.nullable() };

export const listOf = (fields) => z.array(object(fields));
export const pageOf = (item, more) => object({ items: z.array(item), nextCursor: text.nullable(), ...more });

/** The same schema for each of `names`, as an object's fields. */
export const each = (schema, ...names) => Object.fromEntries(names.map((name) => [name, schema]));

export const fileFacts = { name: text, mimeType: text, sizeBytes: count };
export const storedFile = object({ id, ...fileFacts, uploaderId: id, createdAt: instant });
