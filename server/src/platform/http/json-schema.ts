import type { Type } from 'arktype';

export type JsonSchema = Record<string, unknown>;

/** Folds "X or null" into one schema, which the serialiser can write without validating each value. */
function foldNullable(_key: string, node: unknown): unknown {
  const { anyOf, ...rest } = (node ?? {}) as { anyOf?: JsonSchema[] };
  if (!anyOf) return node;
  if (anyOf.every((branch) => 'const' in branch || branch.type === 'null')) {
    return { ...rest, enum: anyOf.map((branch) => branch.const ?? null) };
  }
  const [only, ...others] = anyOf.filter((branch) => branch.type !== 'null');
  return only?.type && others.length === 0 ? { ...rest, ...only, type: [only.type, 'null'] } : node;
}

/** The shape that travels: for an input, what is sent rather than what it is read into. */
export function toJsonSchema(schema: Type<object>): JsonSchema {
  const described = schema.in.toJsonSchema({ dialect: null, fallback: (context) => context.base });
  return JSON.parse(JSON.stringify(described), foldNullable);
}
