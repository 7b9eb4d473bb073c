import * as z from 'zod/mini';

// Schema parts for outside data, where one bad field or record must cost only itself.

export const orNull = <T>(schema: z.ZodMiniType<T>): z.ZodMiniType<T | null> =>
  z.catch(z.nullable(schema), null);

export const text = orNull(z.string().check(z.trim(), z.minLength(1)));

export const number = orNull(z.number());

/** An ISO time with its offset, as epoch milliseconds. */
export const instant = z.pipe(z.iso.datetime({ offset: true }), z.transform(Date.parse));

/** The items that fit the schema. */
export const validItems = <T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> =>
  z.pipe(
    z.array(orNull(item)),
    z.transform((items) => items.filter((value) => value !== null)),
  );

export const listOrEmpty = <T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> => z.catch(validItems(item), []);

/** Parses a whole answer. The error names what was expected, and quotes nothing of what came. */
export function parseAs<T>(what: string, schema: z.ZodMiniType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (!result.success) throw new Error(`This is not ${what}`);
  return result.data;
}
