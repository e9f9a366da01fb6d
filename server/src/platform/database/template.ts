/**
 * Building and compiling a query with Kysely costs more than running a simple one. A template does that once,
 * with blanks for the values, so it suits what every request runs.
 */
import {
  createQueryId,
  type Expression,
  PostgresQueryCompiler,
  type RawBuilder,
  type RootOperationNode,
  sql,
} from 'kysely';
import type { Clock } from '../clock';
import type { Config } from '../config';

interface Needs {
  clock: Clock;
  config: Config;
}

/** Symbols, so that arithmetic on a blank throws and can't be baked in. */
const [NOW, TODAY] = [Symbol('now'), Symbol('today')];
const BLANK_CLOCK = { now: () => NOW, today: () => TODAY } as unknown as Clock;
const blanks = new Proxy({}, { get: (_, name: string) => Symbol(name) });

/** Both databases quote names alike, so only the placeholders would differ, and those are cut out. */
class CuttingCompiler extends PostgresQueryCompiler {
  protected override getCurrentParameterPlaceholder() {
    return '\0';
  }
}

function cut(expression: Expression<unknown>) {
  const node = expression.toOperationNode() as RootOperationNode;
  const compiled = new CuttingCompiler().compileQuery(node, createQueryId());
  return { pieces: compiled.sql.split('\0') as unknown as TemplateStringsArray, gaps: compiled.parameters };
}

/** `build` may branch on the settings. It must pass the clock's readings and its values straight into the SQL. */
export function template<Result, Values extends object = object>(
  build: (needs: Needs, values: Values) => Expression<Result>,
) {
  const built = new WeakMap<Config, ReturnType<typeof cut>>();
  return ({ clock, config }: Needs, values?: Values): RawBuilder<Result> => {
    const known = built.get(config);
    const { pieces, gaps } = known ?? cut(build({ clock: BLANK_CLOCK, config }, blanks as Values));
    if (!known) built.set(config, { pieces, gaps });

    function fill(gap: unknown) {
      if (gap === NOW) return clock.now();
      if (gap === TODAY) return clock.today();
      return typeof gap === 'symbol' ? values?.[gap.description as keyof Values] : gap;
    }
    return sql<Result>(pieces, ...gaps.map(fill));
  };
}
